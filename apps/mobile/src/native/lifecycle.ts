import { AppState } from 'react-native';
import type { Lifecycle } from '../services';

export const lifecycle: Lifecycle = {
  subscribe(listener) {
    // iOS reports `inactive` behind a permission dialog or Control Centre.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'background') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
