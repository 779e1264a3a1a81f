import {fireEvent, screen} from '@testing-library/react-native';
import {PREMIUM_USER, serveRoster} from '../../../test/athletes';
import {chooseOption, pressButtons} from '../../../test/controls';
import {createProblem} from '../../../test/fakeHttp';
import {createFakePhone} from '../../../test/fakeServices';
import {renderApp} from '../../../test/render';

async function fillNewAthlete({birthYear = '2014'} = {}) {
  const phone = createFakePhone();
  serveRoster(phone, []);
  await renderApp(phone, {name: 'AthleteForm'});
  fireEvent.changeText(screen.getByLabelText('Name'), '  Maya   Okafor ');
  fireEvent.changeText(screen.getByLabelText('Birth year'), birthYear);
  await pressButtons('Rank, Choose a rank');
  await chooseOption('Camo belt');
  return phone;
}

test('a new athlete is sent with a normalized name', async () => {
  const phone = await fillNewAthlete();

  await pressButtons('Save');

  expect(phone.server.listRequests('POST /athletes')[0].body).toMatchObject({
    name: 'Maya Okafor',
    birthYear: 2014,
    rank: 'camo',
    gender: 'unspecified',
  });
});

test('a two-digit birth year is explained', async () => {
  await fillNewAthlete({birthYear: '14'});

  await pressButtons('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/four digits/);
});

test('a save that is repeated after a network error keeps its id', async () => {
  const phone = await fillNewAthlete();

  await pressButtons('Save');
  await pressButtons('Save');

  const [first, second] = phone.server.listRequests('POST /athletes');
  expect(second.body.id).toBe(first.body.id);
});

test('leaving a changed form asks first', async () => {
  await fillNewAthlete();

  await pressButtons('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('after a purchase that a refused save led to, the form shows no error', async () => {
  const phone = await fillNewAthlete();
  phone.server.on('POST /athletes', createProblem(403, 'athlete_limit'));
  phone.server.on('POST /purchases', {body: PREMIUM_USER});

  await pressButtons('Save', 'Continue with yearly', 'Done');

  expect(screen.getByLabelText('Birth year')).toHaveDisplayValue('2014');
  expect(screen.queryByRole('alert')).toBeNull();
});
