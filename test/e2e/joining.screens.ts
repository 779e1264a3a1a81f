import {createRing} from '../../backend/test/rings.ts';
import {test} from './support/fixtures.ts';
import {fillRingForm, joinByCode, restartApp} from './support/joining.ts';

test('create and invite', async ({server, openPhone, isSmallPhone}) => {
  const phone = await openPhone(await server.createUser());
  await phone.pressButtons('Create ring', 'Create ring');
  await phone.captureScreenshot('create-errors');
  await fillRingForm(phone, {
    tournamentName: isSmallPhone ? 'Pacific Northwest Spring Regional Finals' : 'Spring Regional',
  });
  await phone.captureScreenshot('create');
  await phone.chooseOption('One-Steps');
  await phone.pressButtons(/^Age group/);
  await phone.captureScreenshot('create-age-group');
  await phone.chooseOption('11–12');
  await phone.chooseOption('Forms');
  await phone.pressButtons('Back');
  await phone.captureScreenshot('create-discard');

  await phone.setAirplaneMode(true);
  await phone.pressButtons('Keep editing', 'Create ring');
  await phone.getByText('No signal, so no code yet').waitFor();
  await phone.captureScreenshot('invite-offline');
  await phone.setAirplaneMode(false);
  await phone.getButton('Copy').waitFor();
  await phone.captureScreenshot('invite');
});

test('join', async ({server, openPhone}) => {
  const user = await server.createUser();
  await createRing(user);
  const otherRing = await createRing(await server.createUser(), {label: 'Ring 6'});
  const phone = await openPhone(user);
  await phone.pressButtons('Join ring');
  await phone.getByTestId('camera').waitFor();
  await phone.captureScreenshot('join');
  await phone.pressButtons('Back');
  await joinByCode(phone, 'K7M4QX', 'Watcher');
  await phone.getByText('Ring not found or closed').waitFor();
  await phone.captureScreenshot('join-unknown-code');
  await phone.pressButtons('Back');
  await joinByCode(phone, otherRing.joinCode, 'Scorer');
  await phone.getButton('Switch').waitFor();
  await phone.captureScreenshot('join-scoring-limit');

  await restartApp(phone, {camera: 'denied'});
  await joinByCode(phone, 'K7M4QX', 'Watcher');
  await phone.getByText('Ring not found or closed').waitFor();
  await phone.captureScreenshot('join-camera-denied');
});
