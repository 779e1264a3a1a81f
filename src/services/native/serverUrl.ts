const DEV_SERVER_URL = 'http://localhost:3000';

/** RINGTALLY_SERVER_URL is inlined when the bundle is built. */
export function getServerUrl(): string {
  const serverUrl = process.env.RINGTALLY_SERVER_URL ?? (__DEV__ ? DEV_SERVER_URL : '');
  if (!__DEV__ && !serverUrl.startsWith('https://')) {
    throw new Error('RINGTALLY_SERVER_URL must be an https:// URL in a release build.');
  }
  return serverUrl;
}
