import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {loadApiDocument} from '../../src/http/apiDocument.ts';
import {createPopulatedAccount} from '../populatedAccount.ts';
import {openTestSocket} from '../testSocket.ts';
import {useTestServer} from '../useTestServer.ts';
import {corruptValue, encodeJson, RawText} from './badValues.ts';
import {encodeRequest, sendRawRequest} from './rawHttp.ts';
import {drawSamples, SEED} from './sampling.ts';
import {createRealValueLister, createSchemaValue} from './schemaValues.ts';

const MAX_FRAME_BYTES = 4096;

const server = await useTestServer();
const account = await createPopulatedAccount(server);
const {ClientMessage} = (await loadApiDocument()).components.schemas;
const validMessage = createSchemaValue(
  ClientMessage,
  createRealValueLister(account, account.bracketRing),
);

/** Messages are handled in order, so the response to a join of an unknown ring shows that `frame` was handled. */
async function sendFrame(frame: string | Buffer, options = {}) {
  const client = await openTestSocket(server.url, account.user.token);
  const ringId = crypto.randomUUID();
  const waitForJoinError = async () =>
    (await client.receive('error')).ringId === ringId ? 'open' : waitForJoinError();
  client.socket.send(frame, options);
  client.send({type: 'ring.join', ringId});
  const outcome = await Promise.race([waitForJoinError(), client.closed]);
  client.socket.close();
  return outcome;
}

describe(`with BAD_INPUT_SEED=${SEED}`, () => {
  test.each([
    ['valid', validMessage.map(encodeJson), 1],
    ['corrupt', validMessage.chain(message => corruptValue(message)).map(encodeJson), 10],
    ['binary', fc.uint8Array({maxLength: 200}).map(bytes => Buffer.from(bytes)), 0.25],
  ])(
    'a %s frame closes the socket only when it is over 4 KB',
    async (label, frames, sampleFactor) => {
      for (const frame of drawSamples(frames, label, sampleFactor)) {
        const expectedOutcome = Buffer.byteLength(frame) > MAX_FRAME_BYTES ? 1009 : 'open';

        expect(await sendFrame(frame), String(frame).slice(0, 300)).toBe(expectedOutcome);
      }
    },
  );
});

test('a frame of exactly 4 KB is handled', async () => {
  expect(await sendFrame('{"type":"ping"}'.padEnd(MAX_FRAME_BYTES))).toBe('open');
});

test('a text frame that is not UTF-8 closes the socket with 1007', async () => {
  expect(await sendFrame(Buffer.from([0xff, 0xfe]), {binary: false})).toBe(1007);
});

test.each([
  ['a NUL in the token', '/socket', {'sec-websocket-protocol': 'ringtally, bearer.\0'}],
  [
    'a token of 10,000 characters',
    '/socket',
    {'sec-websocket-protocol': `bearer.${'a'.repeat(1e4)}`},
  ],
  [
    'a malformed protocol list',
    '/socket',
    {'sec-websocket-protocol': `,, bearer.${account.user.token}`},
  ],
  ['a malformed key', '/socket', {'sec-websocket-key': new RawText('%')}],
  ['a huge version', '/socket', {'sec-websocket-version': 1e308}],
  ['a malformed path', '/%00%', {}],
])('a handshake with %s is refused with a 4xx', async (_description, path, badHeaders) => {
  const headers = {
    connection: 'Upgrade',
    upgrade: 'websocket',
    'sec-websocket-version': 13,
    'sec-websocket-key': Buffer.alloc(16).toString('base64'),
    'sec-websocket-protocol': `ringtally, bearer.${account.user.token}`,
    ...badHeaders,
  };
  const request = encodeRequest({method: 'get', path}, {params: {}, query: {}, headers});

  expect([400, 401]).toContain((await sendRawRequest(server.url, request)).status);
});
