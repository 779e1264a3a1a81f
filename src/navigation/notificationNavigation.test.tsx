import {act} from '@testing-library/react-native';
import {createFakePhone} from '../../test/fakeServices';
import {advanceTime, renderApp} from '../../test/render';

test.each([
  [
    'ring_closed',
    {ring: {id: 'ring-1', eventType: 'one_steps'}},
    {name: 'Podium', params: {ringId: 'ring-1'}},
  ],
  [
    'athlete_placed',
    {athlete: {id: 'athlete-1'}},
    {name: 'Athlete', params: {athleteId: 'athlete-1'}},
  ],
  ['link_requested', {}, {name: 'Links'}],
])('a tap on %s opens its subject', async (kind, fields, expectedRoute) => {
  const phone = createFakePhone();
  const {navigation} = await renderApp(phone);
  await act(() => phone.pushGateway.trigger(kind, fields));

  act(() => phone.notificationCenter.press(phone.notificationCenter.displayed[0].subject));
  await advanceTime();

  expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute);
});

test('the tap that started the app opens its subject above the tabs', async () => {
  const phone = createFakePhone();
  phone.notificationCenter.initialSubject = {kind: 'ring_closed', subjectId: 'ring-1'};

  const {navigation} = await renderApp(phone);

  expect(navigation.getRootState().routes.map(({name}) => name)).toEqual(['Tabs', 'Podium']);
});
