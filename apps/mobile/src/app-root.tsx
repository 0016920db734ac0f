import { ExpoRoot, SplashScreen } from 'expo-router';
import { ServicesContext, type Services } from './services';

const routeContext = require.context('./app', true, /\.tsx?$/);

// The root layout hides the splash screen once the fonts have loaded.
void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
