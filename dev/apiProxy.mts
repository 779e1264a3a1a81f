import type {ProxyOptions} from 'vite';

/** Serves the API under the preview's own origin, so that the server needs no CORS. */
export function createApiProxy(serverUrl: string): Record<string, ProxyOptions> {
  return {'/api': {target: serverUrl, ws: true, rewrite: path => path.replace(/^\/api/, '')}};
}
