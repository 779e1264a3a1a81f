import {once} from 'node:events';
import {connect} from 'node:net';
import {text} from 'node:stream/consumers';
import {setTimeout as sleep} from 'node:timers/promises';
import {expect, test} from 'vitest';
import {createClipOwner, finishUpload, readFixture, startUpload} from '../../test/clips.ts';
import {useTestServer} from '../../test/useTestServer.ts';

const BODY_TIMEOUT_MS = 1000;

const server = await useTestServer({isInMemory: true, bodyTimeoutMs: BODY_TIMEOUT_MS});

/** Sends 1 of 100 body bytes. Returns what the server sent before it closed the connection. */
function sendIncompleteBody(path, contentType) {
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  socket.write(
    `POST ${path} HTTP/1.1\r\nHost: localhost\r\nContent-Type: ${contentType}\r\nContent-Length: 100\r\n\r\n{`,
  );
  return text(socket);
}

test('closes a JSON request whose body never ends', async () => {
  expect(await sendIncompleteBody('/auth/request', 'application/json')).toBe('');
});

test('closes an unauthenticated upload whose body never ends', async () => {
  const response = await sendIncompleteBody('/clips', 'multipart/form-data; boundary=x');

  expect(response).toMatch(/^HTTP\/1.1 401/);
});

test('accepts a clip upload that takes longer than the timeout', async () => {
  const upload = startUpload(server.url, await createClipOwner(server));
  const responded = once(upload, 'response');

  await sleep(2 * BODY_TIMEOUT_MS);
  upload.write(readFixture('h264.mp4'));
  finishUpload(upload);

  const [response] = await responded;
  expect(response.resume().statusCode).toBe(200);
});
