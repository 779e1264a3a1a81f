import {connect} from 'node:net';
import {escape} from 'node:querystring';
import {encodeJson, isContainer, RawText} from './badValues.ts';

export const MULTIPART_BOUNDARY = 'boundary';
const RESPONSE_TIMEOUT_MS = 20_000;

export interface Route {
  method: string;
  /** With `{name}` for each path parameter. */
  path: string;
  isMultipart?: boolean;
}

export interface RequestParts {
  params: Record<string, unknown>;
  query: Record<string, unknown>;
  headers: Record<string, unknown>;
  body?: unknown;
}

export interface RawResponse {
  /** Undefined when the server closed the connection, or timed out, with no response. */
  status: number | undefined;
  code: string | undefined;
}

function encodeText(value: unknown): string {
  return typeof value === 'string' ? value : encodeJson(value);
}

function encodeUrlPart(value: unknown): string {
  // The round trip through UTF-8 replaces an unpaired surrogate, for which `escape` throws.
  return value instanceof RawText ? value.text : escape(Buffer.from(encodeText(value)).toString());
}

function listSentEntries(values: Record<string, unknown>): [string, unknown][] {
  return Object.entries(values).filter(([, value]) => value !== undefined);
}

function encodeMultipart(fields: Record<string, unknown>): Buffer {
  const parts = listSentEntries(fields).flatMap(([name, value]) => {
    const fileName = Buffer.isBuffer(value) ? '; filename="file"' : '';
    return [
      `--${MULTIPART_BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"${fileName}\r\n\r\n`,
      Buffer.isBuffer(value) ? value : encodeText(value),
      '\r\n',
    ];
  });
  return Buffer.concat([...parts, `--${MULTIPART_BOUNDARY}--\r\n`].map(part => Buffer.from(part)));
}

export function encodeRequest(route: Route, {params, query, headers, body}: RequestParts): Buffer {
  const path = route.path.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeUrlPart(params[name]),
  );
  const queryPairs = listSentEntries(query).flatMap(([name, value]) =>
    [value].flat().map(item => `${name}=${encodeUrlPart(item)}`),
  );
  const content =
    route.isMultipart && isContainer(body) ? encodeMultipart(body) : Buffer.from(encodeJson(body));
  const allHeaders = {
    host: 'localhost',
    connection: 'close',
    'content-length': content.length,
    ...headers,
  };
  const lines = [
    `${route.method.toUpperCase()} ${path}${queryPairs.length > 0 ? '?' : ''}${queryPairs.join('&')} HTTP/1.1`,
    ...listSentEntries(allHeaders).map(([name, value]) => `${name}: ${encodeText(value)}`),
  ];
  return Buffer.concat([Buffer.from(`${lines.join('\r\n')}\r\n\r\n`), content]);
}

/** Writes to a TCP socket, because HTTP clients refuse to send a NUL in a path or a header. */
export async function sendRawRequest(serverUrl: string, request: Buffer): Promise<RawResponse> {
  const {hostname, port} = new URL(serverUrl);
  const socket = connect(Number(port), hostname);
  let response = '';
  socket
    .setTimeout(RESPONSE_TIMEOUT_MS, () => socket.destroy())
    .on('data', chunk => (response += chunk.toString()))
    // A server that refuses a request before reading all of it resets the connection after its response.
    .on('error', () => undefined)
    .write(request);
  await new Promise(resolve => socket.once('close', resolve));
  const status = /^HTTP\/1\.1 (\d{3})/.exec(response)?.[1];
  return {status: status ? Number(status) : undefined, code: /"code":"(\w+)"/.exec(response)?.[1]};
}
