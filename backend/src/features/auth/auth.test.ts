import {describe, expect, test} from 'vitest';
import {createApiClient} from '../../../test/apiClient.ts';
import {createEmail} from '../../../test/emails.ts';
import {openTestSocket} from '../../../test/testSocket.ts';
import {useTestServer} from '../../../test/useTestServer.ts';

const TEN_MINUTES_MS = 600_000;
const server = await useTestServer();

const verifyCode = (email, code) => server.anonymous.post('/auth/verify', {email, code});

async function requestCode(email) {
  await server.anonymous.post('/auth/request', {email}).expect(204);
  return server.inbox.mails.at(-1).code;
}

function sendWrongCodes(email, count) {
  return Promise.all(Array.from({length: count}, () => verifyCode(email, 'wrong')));
}

describe('sign-in codes', () => {
  test('the mailed code opens a session', async () => {
    const email = createEmail();
    const {body} = await verifyCode(email, await requestCode(email));

    const response = await createApiClient(server.url, body.token).get('/users/me');

    expect(response.body).toMatchObject({email, displayName: ''});
  });

  test('case and surrounding spaces in the address are ignored', async () => {
    const existingUser = await server.createUser({email: 'dana@example.com'});

    const {body} = await verifyCode('DANA@example.com', await requestCode('  Dana@Example.COM '));

    expect(body.user.id).toBe(existingUser.id);
  });

  test('a code works once', async () => {
    const email = createEmail();
    const code = await requestCode(email);

    const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

    expect(responses.map(({status}) => status).sort()).toEqual([200, 401]);
  });

  test('a code expires after 10 minutes', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    server.advanceClock(TEN_MINUTES_MS);

    expect((await verifyCode(email, code)).body.code).toBe('code_invalid');
  });

  test.each([
    'dana',
    'dana@example',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
  ])('%j is refused as an address', async email => {
    const response = await server.anonymous.post('/auth/request', {email});

    expect(response.body).toMatchObject({status: 422, code: 'invalid_email'});
  });

  test('the eleventh request for one address is throttled', async () => {
    const email = createEmail();
    await Promise.all(Array.from({length: 10}, () => requestCode(email)));

    const response = await server.anonymous.post('/auth/request', {email});

    expect(response.body.code).toBe('rate_limited');
  });
});

describe('the lock after wrong codes', () => {
  test('four wrong codes leave the correct code valid', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    await sendWrongCodes(email, 4);

    expect((await verifyCode(email, code)).status).toBe(200);
  });

  test('only five of many simultaneous guesses are checked', async () => {
    const email = createEmail();
    await requestCode(email);

    const responses = await sendWrongCodes(email, 20);

    expect(responses.filter(({body}) => body.code === 'code_invalid')).toHaveLength(5);
  });

  test('a new code keeps the failure count', async () => {
    const email = createEmail();
    await requestCode(email);
    await sendWrongCodes(email, 4);
    const code = await requestCode(email);
    await sendWrongCodes(email, 1);

    expect((await verifyCode(email, code)).body.code).toBe('email_locked');
  });

  test('the lock ends after 10 minutes', async () => {
    const email = createEmail();
    await sendWrongCodes(email, 5);
    server.advanceClock(TEN_MINUTES_MS);

    expect((await verifyCode(email, await requestCode(email))).status).toBe(200);
  });
});

describe('secrets', () => {
  test('the database holds neither the code nor its address', async () => {
    const email = createEmail();
    const code = await requestCode(email);

    expect(JSON.stringify(await server.knex('signInCodes'))).not.toMatch(
      new RegExp(`${email}|${code}`),
    );
  });

  test('the database holds no session token', async () => {
    const {token} = await server.createUser();

    expect(JSON.stringify(await server.knex('sessions'))).not.toContain(token);
  });

  test('the log holds no address, code or token', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    const {body} = await verifyCode(email, code);
    await createApiClient(server.url, body.token).get('/users/me');

    expect(server.logLines.join()).not.toMatch(new RegExp(`${email}|\\b${code}\\b|${body.token}`));
  });
});

describe('sign-out', () => {
  test('revokes the token', async () => {
    const user = await server.createUser();
    await user.delete('/auth/session').expect(204);

    expect((await user.get('/users/me')).body).toMatchObject({status: 401, code: 'unauthorized'});
  });

  test("closes the session's socket", async () => {
    const user = await server.createUser();
    const socket = await openTestSocket(server.url, user.token);

    await user.delete('/auth/session');

    expect(await socket.closed).toBe(4401);
  });
});
