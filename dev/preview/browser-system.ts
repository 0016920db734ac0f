import type { System } from '@habit/mobile/src/services';

const POPUP_POLL_MS = 300;

/** A browser cannot open the app's URL scheme, so the stand-in provider posts the redirect instead. */
function openAuthSession(url: string): Promise<string | null> {
  const popup = window.open(url);
  return new Promise((resolve) => {
    function finishSession(redirectUrl: string | null) {
      clearInterval(timer);
      window.removeEventListener('message', handleMessage);
      resolve(redirectUrl);
    }
    function handleMessage(event: MessageEvent<{ redirectUrl?: string }>) {
      if (event.data.redirectUrl !== undefined) finishSession(event.data.redirectUrl);
    }
    const timer = setInterval(() => {
      // The delay lets a message that was posted just before closing arrive first.
      if (popup?.closed !== false) setTimeout(() => finishSession(null), POPUP_POLL_MS);
    }, POPUP_POLL_MS);
    window.addEventListener('message', handleMessage);
  });
}

export const browserSystem: System = {
  openAuthSession,
  openAppSettings: async () => window.alert('On a phone, this opens the system settings.'),
  openUrl: async (url) => void window.open(url),
  copyText: (text) => navigator.clipboard.writeText(text),
  applyTheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
};
