import {expect, test} from 'vitest';
import {describeResponse} from '../../../test/ringRequests.ts';
import {useTestServer} from '../../../test/useTestServer.ts';

const server = await useTestServer();

test('the profile is that of the caller', async () => {
  const user = await server.createUser();
  const {body} = await user.get('/users/me').expect(200);
  expect(body).toMatchObject({id: user.id, email: user.email, premiumUntil: null});
});

test('the profile needs a session', async () => {
  expect(describeResponse(await server.anonymous.get('/users/me'))).toBe('401 unauthorized');
});

test('a display name is stored without extra spaces', async () => {
  const user = await server.createUser();
  await user.patch('/users/me', {displayName: '  Zoë   N. '}).expect(200);
  expect((await user.get('/users/me')).body.displayName).toBe('Zoë N.');
});

test('simultaneous changes of different fields are both kept', async () => {
  const user = await server.createUser();
  await Promise.all([
    user.patch('/users/me', {notifyLinks: false}),
    user.patch('/users/me', {notifyRingClose: false}),
  ]);
  expect((await user.get('/users/me')).body).toMatchObject({
    notifyLinks: false,
    notifyRingClose: false,
    notifyPlacement: true,
  });
});

test.each([
  [{displayName: '  '}, '422 invalid_name'],
  [{premiumUntil: '2099-01-01T00:00:00Z'}, '400 invalid_request'],
  [{email: 'other@example.com'}, '400 invalid_request'],
  [{}, '400 invalid_request'],
])('the change %j is refused with %s', async (fields, expectedResponse) => {
  const user = await server.createUser();
  expect(describeResponse(await user.patch('/users/me', fields))).toBe(expectedResponse);
});
