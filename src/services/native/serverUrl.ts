const DEV_SERVER_URL = 'http://localhost:3000';

/** babel.config.js inlines RINGTALLY_SERVER_URL, and fails a release build unless it is https. */
export function getServerUrl(configuredUrl = process.env.RINGTALLY_SERVER_URL): string {
  return (configuredUrl || DEV_SERVER_URL).replace(/\/+$/, '');
}
