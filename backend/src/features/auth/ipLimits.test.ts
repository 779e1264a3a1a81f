import createLimit from 'p-limit';
import {describe, expect, test} from 'vitest';
import {createApiClient} from '../../../test/apiClient.ts';
import {createEmail} from '../../../test/emails.ts';
import {createRing, joinRing} from '../../../test/rings.ts';
import {useTestServer} from '../../../test/useTestServer.ts';

const codesByEmail = new Map();
const mailer = {send: async ({to, subject}) => void codesByEmail.set(to, subject.slice(0, 6))};
const server = await useTestServer({overrides: {mailer}, trustProxy: 'loopback'});
const directServer = await useTestServer({overrides: {mailer}});

const requestCode = (ipAddress, email = createEmail(), {anonymous} = server) =>
  anonymous.post('/auth/request', {email}).set('X-Forwarded-For', ipAddress);
const verifyCode = (ipAddress, email = createEmail(), code = 'wrong') =>
  server.anonymous.post('/auth/verify', {email, code}).set('X-Forwarded-For', ipAddress);

/** Sets the count of every address that the limit has seen. */
const setPoints = (keyPrefix, points, {knex} = server) =>
  knex('rateLimits').whereLike('key', `${keyPrefix}:%`).update({points});

describe('the limits per IP address', () => {
  test('let 2,000 people behind one address sign in and join', {timeout: 300_000}, async () => {
    const ring = await createRing(await server.createUser());
    const emails = Array.from({length: 2000}, createEmail);

    await createLimit(8).map(emails, async email => {
      await requestCode('192.0.2.1', email).expect(204);
      const {body} = await verifyCode('192.0.2.1', email, codesByEmail.get(email)).expect(200);
      await joinRing(createApiClient(server.url, body.token), ring, 'watcher').expect(200);
    });

    expect(await server.knex('memberships').where({role: 'watcher'})).toHaveLength(2000);
  });

  test('refuse the 6,001st code request', async () => {
    await requestCode('192.0.2.2').expect(204);
    await setPoints('ip-code-request', 5999);
    await requestCode('192.0.2.2').expect(204);
    expect((await requestCode('192.0.2.2').expect(429)).body.code).toBe('rate_limited');
  });

  test('refuse a guess after 6,000 wrong codes', async () => {
    await verifyCode('192.0.2.3').expect(401);
    await setPoints('ip-wrong-code', 5999);
    await verifyCode('192.0.2.3').expect(401);
    expect((await verifyCode('192.0.2.3').expect(429)).body.code).toBe('rate_limited');
  });

  test('do not count a correct code', async () => {
    const email = createEmail();
    await verifyCode('192.0.2.4').expect(401);
    await setPoints('ip-wrong-code', 5999);
    await requestCode('192.0.2.4', email).expect(204);
    await verifyCode('192.0.2.4', email, codesByEmail.get(email)).expect(200);
    await verifyCode('192.0.2.4').expect(401);
  });

  test('do not count requests that the limit per e-mail address refused', async () => {
    const email = createEmail();
    await Promise.all(Array.from({length: 10}, () => requestCode('192.0.2.5', email).expect(204)));
    await setPoints('ip-code-request', 5999);
    await requestCode('192.0.2.5', email).expect(429);
    await requestCode('192.0.2.5').expect(204);
  });

  test('count each address on its own', async () => {
    await requestCode('192.0.2.6').expect(204);
    await setPoints('ip-code-request', 6000);
    await requestCode('192.0.2.7').expect(204);
  });

  test('count an IPv6 /64 as one address', async () => {
    await requestCode('2001:db8:0:1::1').expect(204);
    await setPoints('ip-code-request', 6000);
    await requestCode('2001:db8:0:1::2').expect(429);
  });

  test('ignore X-Forwarded-For without a trusted proxy', async () => {
    await requestCode('192.0.2.8', createEmail(), directServer).expect(204);
    await setPoints('ip-code-request', 6000, directServer);
    await requestCode('192.0.2.9', createEmail(), directServer).expect(429);
  });
});
