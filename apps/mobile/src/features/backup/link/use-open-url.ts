import { useServices } from '../../../services';
import { useToast } from '../../../ui';

/** Returns a function that opens `url` in the browser, and says so when the phone cannot. */
export function useOpenUrl(): (url: string) => void {
  const { system } = useServices();
  const { showToast } = useToast();
  return (url) => {
    system
      .openUrl(url)
      .catch(() => showToast({ message: `Couldn’t open a browser. Go to ${url}`, tone: 'error' }));
  };
}
