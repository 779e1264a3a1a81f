import {createRing, finishRing, joinRing} from '../../backend/test/rings.ts';
import {expect, test} from './support/fixtures.ts';

/** Returns a watcher's phone after Share on the Podium. */
async function shareResults(server, openPhone) {
  const [scorer, watcher] = [await server.createUser(), await server.createUser()];
  const ring = await createRing(scorer, {
    names: ['Maya Okafor', 'Hana Kim', 'Ava Lindqvist', 'Priya Nair'],
  });
  await joinRing(watcher, ring, 'watcher').expect(200);
  await finishRing(scorer, ring);
  const phone = await openPhone(watcher);
  await phone.pressButtons(/^Ring 14/, 'Share');
  return phone;
}

test('acceptance check 11: Share opens the share sheet with a summary image', async ({
  server,
  openPhone,
}) => {
  const phone = await shareResults(server, openPhone);

  const image = phone.getByRole('dialog', {name: 'Share sheet'}).getByRole('img');
  await expect(image).toHaveAttribute('src', /^data:image\/png/);
  await expect(image).toHaveJSProperty('naturalWidth', 1080);
});

test('the summary image abbreviates surnames', async ({server, openPhone}) => {
  const phone = await shareResults(server, openPhone);

  const capturedView = phone.getByTestId('summary-image');
  await expect(capturedView).toContainText(/Unofficial results.*Hana K\..*Maya O\..*Priya N\./);
  await expect(capturedView).not.toContainText(/Okafor|Kim|Lindqvist|Nair/);
});
