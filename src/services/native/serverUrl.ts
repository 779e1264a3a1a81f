const DEV_SERVER_URL = 'http://localhost:3000';

/** RINGTALLY_SERVER_URL is inlined when the bundle is built. */
export function getServerUrl(
  configuredUrl = process.env.RINGTALLY_SERVER_URL,
  isDevelopment = __DEV__,
): string {
  const serverUrl = configuredUrl ?? (isDevelopment ? DEV_SERVER_URL : '');
  if (!isDevelopment && !serverUrl.startsWith('https://')) {
    throw new Error('RINGTALLY_SERVER_URL must be an https:// URL in a release build.');
  }
  return serverUrl.replace(/\/+$/, '');
}
