import {act, fireEvent, screen} from '@testing-library/react-native';
import {pressControl} from '../../../test/controls';
import {createProblem} from '../../../test/fakeHttp';
import {createFakePhone, TEST_USER} from '../../../test/fakeServices';
import {advanceTime, renderApp} from '../../../test/render';

function openSettings(phone) {
  return renderApp(phone, {name: 'Tabs', params: {screen: 'Settings'}});
}

function createPhoneWithWritableUser() {
  const phone = createFakePhone();
  phone.server.on('PATCH /users/me', ({body}) => ({body: {...TEST_USER, ...body}}));
  return phone;
}

function createPhoneWithoutPermission() {
  const phone = createFakePhone();
  Object.assign(phone.notificationCenter, {isPermitted: false, grantsPermission: false});
  return phone;
}

async function saveName(name) {
  await pressControl('button', /Edit your name/);
  fireEvent.changeText(screen.getByLabelText('Your name'), name);
  await pressControl('button', 'Save');
}

test('a saved name is shown', async () => {
  await openSettings(createPhoneWithWritableUser());

  await saveName('  Dana   Rivera ');

  expect(screen.getByRole('button', {name: /^Dana Rivera,/})).toBeOnTheScreen();
});

test('a name that could not be saved stays in its field', async () => {
  await openSettings(createFakePhone());

  await saveName('Dana Rivera');

  expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach RingTally/);
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Dana Rivera');
});

test.each([
  ['A ring I follow closes', 'notifyRingClose'],
  ['My athlete places', 'notifyPlacement'],
  ['Link requests', 'notifyLinks'],
])('the switch %j saves %s', async (name, field) => {
  const phone = createPhoneWithWritableUser();
  await openSettings(phone);

  await pressControl('switch', name);

  expect(phone.server.listRequests('PATCH /users/me').at(-1).body).toEqual({[field]: false});
  expect(screen.getByRole('switch', {name})).not.toBeChecked();
});

test('a switch that could not be saved reverts and says why', async () => {
  await openSettings(createFakePhone());

  await pressControl('switch', 'Link requests');

  expect(screen.getByRole('switch', {name: 'Link requests'})).toBeChecked();
  expect(screen.getByText(/Can’t reach RingTally/)).toBeOnTheScreen();
});

test('the first refusal of the permission does not open the system settings', async () => {
  const phone = createPhoneWithoutPermission();
  await openSettings(phone);

  await pressControl('button', /Notifications are off.*Allow/);

  expect(phone.notificationCenter.requestPermission).toHaveBeenCalledTimes(1);
  expect(phone.notificationCenter.openSettings).not.toHaveBeenCalled();
});

test('a denied permission leads to the system settings', async () => {
  const phone = createPhoneWithoutPermission();
  await openSettings(phone);
  await pressControl('button', /Notifications are off.*Allow/);

  await pressControl('button', /Notifications are off.*Open settings/);

  expect(phone.notificationCenter.openSettings).toHaveBeenCalledTimes(1);
});

test('the permission is read again on returning to the app', async () => {
  const phone = createPhoneWithoutPermission();
  await openSettings(phone);
  phone.notificationCenter.isPermitted = true;

  act(() => phone.setForeground(true));
  await advanceTime();

  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('large text scales the text by 1.3', async () => {
  await openSettings(createFakePhone());

  await pressControl('switch', 'Large text');

  expect(screen.getByText('Sign out')).toHaveStyle({fontSize: 21});
});

test('deletion says that a subscription is cancelled in the store', async () => {
  await openSettings(createFakePhone());

  await pressControl('button', 'Delete account');

  expect(screen.getByText(/cancel in your phone’s app store/)).toBeOnTheScreen();
});

test.each([
  ['no signal', 'network'],
  ['a captive portal', {body: '<html>Accept the terms</html>'}],
  ['a server error', createProblem(500, 'internal')],
])('deletion with %s keeps the session and shows an error', async (_cause, response) => {
  const phone = createFakePhone();
  phone.server.on('DELETE /users/me', response);
  const {store} = await openSettings(phone);

  await pressControl('button', 'Delete account');
  await pressControl('button', 'Delete my account');

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(store.getState().session.status).toBe('signedIn');
});

test('Privacy policy opens its URL', async () => {
  const phone = createFakePhone();
  await openSettings(phone);

  await pressControl('button', 'Privacy policy');

  expect(phone.services.openUrl).toHaveBeenCalledWith('https://ringtally.example/privacy');
});

test('a page that cannot be opened is reported with its URL', async () => {
  const phone = createFakePhone();
  phone.services.openUrl.mockRejectedValue(new Error('No activity handles the URL.'));
  await openSettings(phone);

  await pressControl('button', 'Terms of use');

  expect(screen.getByText(/couldn’t open https:\/\/ringtally.example\/terms/)).toBeOnTheScreen();
});

test('a page whose URL is empty has no row', async () => {
  const phone = createFakePhone();
  phone.services.legalUrls.terms = '';

  await openSettings(phone);

  expect(screen.queryByText('Terms of use')).toBeNull();
});
