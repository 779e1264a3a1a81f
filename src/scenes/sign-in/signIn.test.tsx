import {fireEvent, screen} from '@testing-library/react-native';
import {createProblem} from '../../../test/fakeHttp';
import {createFakePhone, TEST_USER} from '../../../test/fakeServices';
import {advanceTime, renderApp} from '../../../test/render';

async function requestCode(email, response) {
  const phone = createFakePhone(null);
  phone.server.on('POST /auth/request', response);
  await renderApp(phone);
  fireEvent.changeText(screen.getByLabelText('Email address'), email);
  fireEvent.press(screen.getByRole('button', {name: 'Email me a code'}));
  await advanceTime(100);
  return phone;
}

async function enterCode(text, response) {
  const phone = await requestCode('dana@example.com', {status: 204});
  phone.server.on('POST /auth/verify', response);
  fireEvent.changeText(screen.getByLabelText('6-digit code'), text);
  await advanceTime(1000);
  return phone;
}

test('a malformed address is explained and not sent', async () => {
  const phone = await requestCode('dana@', {status: 204});

  expect(screen.getByRole('alert')).toHaveTextContent(/like name@example.com/);
  expect(phone.server.requests).toEqual([]);
});

test('a timeout offers a retry', async () => {
  await requestCode('dana@example.com', 'timeout');

  expect(screen.getByRole('alert')).toHaveTextContent(/took too long/);
  expect(screen.getByRole('button', {name: 'Retry'})).toBeEnabled();
});

test('a refused code is explained beside the field', async () => {
  await enterCode('123456', createProblem(401, 'code_invalid'));

  expect(screen.getByRole('alert')).toHaveTextContent('Code invalid or expired');
});

test.each(['123456', '123 456', 'It works for 10 minutes: 123456.'])(
  'the pasted text %j is sent as its code',
  async text => {
    const phone = await enterCode(text, 'network');

    expect(phone.server.listRequests('POST /auth/verify')).toMatchObject([
      {body: {code: '123456'}},
    ]);
  },
);

test('the token is kept in the keychain and nowhere else', async () => {
  const phone = await enterCode('123456', {body: {token: 'secret-token', user: TEST_USER}});

  expect(await phone.services.tokenStorage.load()).toBe('secret-token');
  expect([...phone.storedItems.values()].join()).not.toContain('secret-token');
});

test('a first sign-in asks for a display name', async () => {
  await enterCode('123456', {body: {token: 'secret-token', user: {...TEST_USER, displayName: ''}}});

  expect(screen.getByLabelText('Your name')).toBeOnTheScreen();
});
