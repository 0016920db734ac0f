import { setStringAsync } from 'expo-clipboard';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Appearance, Linking } from 'react-native';
import type { System } from '../services';

export const system: System = {
  openAppSettings: () => Linking.openSettings(),
  async openUrl(url) {
    await Linking.openURL(url);
  },
  async openAuthSession(url, returnUrl) {
    const result = await openAuthSessionAsync(url, returnUrl);
    return result.type === 'success' ? result.url : null;
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  applyTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
