import {expect, onTestFinished, test} from 'vitest';
import {useDiskStorage} from '../../../test/clipStorages.ts';
import {findRowsContaining} from '../../../test/databaseDump.ts';
import {createPopulatedAccount, listPrivateTexts} from '../../../test/populatedAccount.ts';
import {createSharedRing} from '../../../test/ringRequests.ts';
import {enterScore, finishRing} from '../../../test/rings.ts';
import {startTestServer, type TestUser} from '../../../test/testServer.ts';
import {openTestSocket} from '../../../test/testSocket.ts';
import {useTestServer} from '../../../test/useTestServer.ts';

const {clipStorage, listKeys} = useDiskStorage();
const server = await useTestServer({overrides: {clipStorage}});

function deleteAccount(user: TestUser) {
  return user.delete('/users/me').expect(204);
}

test('no table holds the address, the display name or other private text', async () => {
  const account = await createPopulatedAccount(server);
  await server.anonymous.post('/auth/request', {email: account.user.email}).expect(204);
  expect(await findRowsContaining(server.knex, listPrivateTexts(account))).not.toEqual([]);

  await deleteAccount(account.user);

  expect(await findRowsContaining(server.knex, listPrivateTexts(account))).toEqual([]);
});

test('the user id remains only as the author of rings and results', async () => {
  const {user} = await createPopulatedAccount(server);

  await deleteAccount(user);

  const rows = await findRowsContaining(server.knex, [user.id]);
  expect([...new Set(rows.map(row => row.split(' ')[0]))]).toEqual([
    'public.bouts',
    'public.ring_commands',
    'public.rings',
    'public.score_entries',
    'public.tournaments',
    'public.users',
  ]);
});

test('removes the clip files', async () => {
  const {user, clip} = await createPopulatedAccount(server);
  const {storageId} = await server.knex('clips').where({id: clip.id}).first();

  await deleteAccount(user);

  await expect.poll(async () => (await listKeys()).join()).not.toContain(storageId);
});

test('removes the links in both directions', async () => {
  const {user, linkedUser} = await createPopulatedAccount(server);

  await deleteAccount(user);

  await linkedUser.get('/links').expect({links: []});
});

test("keeps a linked user's own athlete", async () => {
  const {user, linkedUser} = await createPopulatedAccount(server);

  await deleteAccount(user);

  expect((await linkedUser.get('/athletes')).body.athletes).toMatchObject([
    {ownerId: linkedUser.id},
  ]);
});

test('changes nothing in a closed ring', async () => {
  const {ring, creator, watcher} = await createSharedRing(server);
  await finishRing(creator, ring);
  const {body: snapshot} = await watcher.get(`/rings/${ring.id}`).expect(200);

  await deleteAccount(creator);

  await watcher.get(`/rings/${ring.id}`).expect(200, snapshot);
});

test('past entries have an author without a name', async () => {
  const {ring, creator, watcher} = await createSharedRing(server);
  await enterScore(creator, ring, 'Ava', [9.5, 9.6, 9.4]).expect(200);

  await deleteAccount(creator);

  await watcher
    .get(`/rings/${ring.id}/authors`)
    .expect({authors: [{id: creator.id, displayName: ''}]});
});

test("another scorer can close the deleted user's open ring", async () => {
  const {ring, creator, scorer} = await createSharedRing(server, {names: ['Ava']});
  await enterScore(creator, ring, 'Ava', [9.5, 9.6, 9.4]).expect(200);

  await deleteAccount(creator);

  await scorer.post(`/rings/${ring.id}/close`, {}).expect(200);
});

test("revokes another phone's session", async () => {
  const user = await server.createUser();
  const otherPhone = await server.createUser({email: user.email});

  await deleteAccount(user);

  await otherPhone.get('/rings').expect(401);
});

test('closes the sockets as revoked', async () => {
  const {user} = await createPopulatedAccount(server);
  const socket = await openTestSocket(server.url, user.token);

  await deleteAccount(user);

  expect(await socket.closed).toBe(4401);
});

test('the address signs in to a new account', async () => {
  const user = await server.createUser();

  await deleteAccount(user);

  expect((await server.createUser({email: user.email})).id).not.toBe(user.id);
});

test('a new account can restore the purchase', async () => {
  const {user, receipt} = await createPopulatedAccount(server);
  const newUser = await server.createUser();

  await deleteAccount(user);

  await newUser.post('/purchases', {store: 'app_store', receipt}).expect(200);
});

test('the in-memory server deletes an account', async () => {
  const memoryServer = await startTestServer({isInMemory: true});
  onTestFinished(() => memoryServer.stop());
  const {user, linkedUser} = await createPopulatedAccount(memoryServer);

  await deleteAccount(user);

  await user.get('/users/me').expect(401);
  await linkedUser.get('/links').expect({links: []});
});
