/**
 * Passes app.json through, and stops a release bundle that has no HTTPS server address: requests
 * carry tokens and the user's text. Expo sets NODE_ENV to `production` whenever it bundles a release.
 */
module.exports = function checkConfig({ config }) {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
  if (process.env.NODE_ENV === 'production' && !/^https:\/\/[^\s/]/.test(serverUrl)) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must start with https:// in a release; received "${serverUrl}"`,
    );
  }
  return config;
};
