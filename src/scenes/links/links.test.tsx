import {fireEvent, screen} from '@testing-library/react-native';
import {createAthlete, createLink, serveRoster} from '../../../test/athletes';
import {chooseOption, pressButtons} from '../../../test/controls';
import {createProblem} from '../../../test/fakeHttp';
import {createFakePhone} from '../../../test/fakeServices';
import {renderApp} from '../../../test/render';

async function openLinks(athletes, links = []) {
  const phone = createFakePhone();
  serveRoster(phone, athletes, links);
  await renderApp(phone, {name: 'Links'});
  return phone;
}

test('a user without an own athlete can only ask', async () => {
  await openLinks([]);

  expect(screen.getByRole('button', {name: 'Ask to follow'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Invite someone'})).toBeNull();
});

test('an invitation carries the athlete, the relationship and the normalized address', async () => {
  const athlete = createAthlete();
  const phone = await openLinks([athlete]);
  await pressButtons('Invite someone');
  fireEvent.changeText(screen.getByLabelText('Their email'), ' Navarro@Example.com ');
  await chooseOption('Instructor');

  await pressButtons('Send invitation');

  expect(phone.server.listRequests('POST /links')[0].body).toEqual({
    email: 'navarro@example.com',
    relationship: 'instructor',
    athleteId: athlete.id,
  });
});

test('a refused request is explained beside the address', async () => {
  const phone = await openLinks([]);
  phone.server.on('POST /links', createProblem(422, 'own_email'));
  await pressButtons('Ask to follow');
  fireEvent.changeText(screen.getByLabelText('Their email'), 'dana@example.com');

  await pressButtons('Send request');

  expect(screen.getByRole('alert')).toHaveTextContent(/your own address/);
});

test('an incoming request shows the sender’s address', async () => {
  await openLinks([], [createLink()]);

  expect(screen.getByText('navarro@example.com')).toBeOnTheScreen();
});

test('the owner picks the athlete when accepting a request', async () => {
  const [link, theo] = [createLink(), createAthlete({name: 'Theo'})];
  const phone = await openLinks([createAthlete(), theo], [link]);

  await pressButtons('Accept');
  await pressButtons(/^Theo/);

  expect(phone.server.listRequests(`POST /links/${link.id}/accept`)[0].body).toEqual({
    athleteId: theo.id,
  });
});

test('Decline asks first', async () => {
  await openLinks([], [createLink()]);

  await pressButtons('Decline');

  expect(screen.getByText('Decline this link?')).toBeOnTheScreen();
});

test('a decline that fails is reported', async () => {
  await openLinks([], [createLink()]);

  await pressButtons('Decline', 'Decline');

  expect(screen.getByText(/Can’t reach RingTally/)).toBeOnTheScreen();
});

test('the sender sees that a request was declined', async () => {
  await openLinks([], [createLink({isSender: true, isOwner: false, status: 'declined'})]);

  expect(screen.getByText('Declined · Instructor')).toBeOnTheScreen();
});

test('dismissing the form with a typed address asks first', async () => {
  await openLinks([]);
  await pressButtons('Ask to follow');
  fireEvent.changeText(screen.getByLabelText('Their email'), 'dana@example.com');

  await pressButtons('Close');
  await pressButtons('Keep editing');

  expect(screen.getByLabelText('Their email')).toHaveDisplayValue('dana@example.com');
});

test('an owner of several athletes must choose one to invite someone', async () => {
  const phone = await openLinks([createAthlete(), createAthlete({name: 'Theo'})]);
  await pressButtons('Invite someone');
  fireEvent.changeText(screen.getByLabelText('Their email'), 'dana@example.com');

  await pressButtons('Send invitation');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose the athlete to share.');
  expect(phone.server.listRequests('POST /links')).toEqual([]);
});

test('an accepted invitation offers to open the athlete', async () => {
  const link = createLink({kind: 'invitation', isOwner: false});
  const athlete = createAthlete({isOwner: false});
  const phone = await openLinks([], [link]);
  const acceptedLink = {
    ...link,
    status: 'accepted',
    athleteId: athlete.id,
    athleteName: athlete.name,
  };
  phone.server.on(`POST /links/${link.id}/accept`, {body: acceptedLink});
  serveRoster(phone, [athlete], [acceptedLink]);

  await pressButtons('Accept');
  await pressButtons('View');

  expect(screen.getByRole('heading', {name: athlete.name})).toBeOnTheScreen();
});

test('the row of a followed athlete opens that athlete', async () => {
  const athlete = createAthlete({isOwner: false});
  const link = createLink({
    status: 'accepted',
    isOwner: false,
    athleteId: athlete.id,
    athleteName: athlete.name,
  });
  await openLinks([athlete], [link]);

  await pressButtons('Maya Okafor, Instructor · Shared by Ms. Navarro');

  expect(screen.getByRole('heading', {name: athlete.name})).toBeOnTheScreen();
});
