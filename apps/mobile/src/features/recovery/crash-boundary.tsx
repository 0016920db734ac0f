import { Component, type ReactNode } from 'react';
import { CrashScreen } from './crash-screen';

/** Catches a rendering error anywhere below it. The store is above it, so the data stays in reach. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
