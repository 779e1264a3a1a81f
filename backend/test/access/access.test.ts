import {beforeAll, describe, expect, test} from 'vitest';
import {loadApiDocument} from '../../src/http/apiDocument.ts';
import type {ApiClient} from '../apiClient.ts';
import {listOperations} from '../badInput/operations.ts';
import {findRowsContaining} from '../databaseDump.ts';
import {createPopulatedAccount, listPrivateTexts} from '../populatedAccount.ts';
import {joinRing} from '../rings.ts';
import {openTestSocket} from '../testSocket.ts';
import {useTestServer} from '../useTestServer.ts';
import {getPathParams, listAttempts, type Attempt} from './attempts.ts';

/** Listed here, not read from openapi.yaml, so that a new `security: []` fails the test. */
const SESSIONLESS_OPERATION_IDS = [
  'getHealth',
  'requestCode',
  'verifyCode',
  'getClipVideo',
  'getClipThumbnail',
];

const server = await useTestServer();
const owner = await createPopulatedAccount(server);
const unrelatedAccount = await createPopulatedAccount(server);
const attemptsByOperation = listAttempts(owner, unrelatedAccount);
const operations = listOperations(await loadApiDocument());
const cases = operations.flatMap(operation =>
  (attemptsByOperation[operation.operationId] ?? []).map(attempt => ({...operation, attempt})),
);
const readCases = cases.filter(({method}) => method === 'get');
const ownerRings = [owner.closedRing, owner.openRing, owner.bracketRing];
const ownerTexts = [
  ...listPrivateTexts(owner),
  ...[owner.user.id, owner.athlete.id, owner.clip.id, owner.opponentId, owner.receivedLinkId],
  ...ownerRings.flatMap(ring => [ring.id, ring.tournament.id]),
];

function sendAttempt(caller: ApiClient, method: string, path: string, attempt: Attempt) {
  const params = {...getPathParams(owner), ...attempt.params};
  const url = path.replace(/\{(\w+)\}/g, (_match, name) => params[name]);
  const request = caller[method](url, attempt.body).query(attempt.query ?? {});
  return attempt.video ? request.attach('video', attempt.video, 'clip.mp4') : request;
}

async function expectNoAccess(caller: ApiClient, {method, path, attempt}, expectedStatus: number) {
  const ownerRows = await findRowsContaining(server.knex, ownerTexts);

  const {status, text = ''} = await sendAttempt(caller, method, path, attempt);

  expect(status, text).toBe(expectedStatus);
  expect(ownerTexts.filter(ownerText => text.includes(ownerText))).toEqual([]);
  expect(await findRowsContaining(server.knex, ownerTexts)).toEqual(ownerRows);
}

test('every operation in openapi.yaml has an attempt', () => {
  const uncovered = operations.filter(({operationId}) => !attemptsByOperation[operationId]?.length);

  expect(uncovered).toEqual([]);
});

describe('an anonymous caller', () => {
  test.each(cases)("neither reads nor changes the owner's data by $operationId", async testCase => {
    const isSessionless = SESSIONLESS_OPERATION_IDS.includes(testCase.operationId);

    await expectNoAccess(
      server.anonymous,
      testCase,
      isSessionless ? testCase.attempt.expectedStatus : 401,
    );
  });
});

describe('an unrelated premium user', () => {
  test.each(cases)("neither reads nor changes the owner's data by $operationId", async testCase => {
    const {endsSession, expectedStatus} = testCase.attempt;
    const caller = endsSession ? await server.createUser({plan: 'premium'}) : unrelatedAccount.user;

    await expectNoAccess(caller, testCase, expectedStatus);
  });

  test("cannot join the owner's ring on the socket", async () => {
    const socket = await openTestSocket(server.url, unrelatedAccount.user.token);

    socket.send({type: 'ring.join', ringId: owner.openRing.id});

    expect(await socket.receive('error')).toMatchObject({code: 'ring_not_found'});
  });
});

describe("a premium scorer of the owner's ring", async () => {
  const scorer = await server.createUser({plan: 'premium'});
  const {user, athlete, clip, note, opponentId} = owner;
  const privateTexts = [user.email, athlete.id, athlete.name, clip.id, note.text, opponentId];
  beforeAll(() => joinRing(scorer, owner.openRing, 'scorer').expect(200));

  test.each(readCases)('reads no private data by $operationId', async ({method, path, attempt}) => {
    const {status, text} = await sendAttempt(scorer, method, path, attempt);

    expect(status).toBeLessThan(500);
    expect(privateTexts.filter(privateText => text.includes(privateText))).toEqual([]);
  });
});

// Shows that the 404 responses above come from access checks, not from wrong ids.
describe('the owner', () => {
  const refusedCases = readCases.filter(({attempt}) => attempt.expectedStatus === 404);

  test.each(refusedCases)(
    'succeeds with the same $operationId request',
    async ({method, path, attempt}) => {
      await sendAttempt(owner.user, method, path, attempt).expect(200);
    },
  );
});
