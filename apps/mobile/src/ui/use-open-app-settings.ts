import { useServices } from '../services';
import { useToast } from './toast';

/** Returns a function that opens the app's system settings, and says so when the phone cannot. */
export function useOpenAppSettings(): () => void {
  const { system } = useServices();
  const { showToast } = useToast();
  return () => {
    system.openAppSettings().catch(() => {
      showToast({ tone: 'error', message: 'Open your phone’s settings and find Habit Board.' });
    });
  };
}
