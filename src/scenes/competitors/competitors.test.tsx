import {fireEvent, screen} from '@testing-library/react-native';
import {selectRingView} from 'data/redux/selectors';
import {pressButtons} from '../../../test/controls';
import {openRingScreen} from '../../../test/ringScreen';
import {ScriptedRing} from '../../../test/scriptedRing';

async function openCompetitors(names) {
  const ring = new ScriptedRing({names});
  const {store} = await openRingScreen(ring, 'Competitors');
  const listCompetitors = () => selectRingView(store.getState(), ring.id).competitors;
  return {listCompetitors, listNames: () => listCompetitors().map(({name}) => name)};
}

async function pasteNames(text) {
  await pressButtons('Add competitors');
  fireEvent.changeText(screen.getByLabelText('Names'), text);
}

test('a pasted list names the placeholders first and adds the rest', async () => {
  const {listNames} = await openCompetitors(['Ava', 'Competitor 2']);
  await pasteNames('1. Zoe Martínez\r\n\r\n2) 김하나');

  await pressButtons('Add 2 competitors');

  expect(listNames()).toEqual(['Ava', 'Zoe Martínez', '김하나']);
});

test('a single name is added as a late arrival', async () => {
  const {listNames} = await openCompetitors(['Competitor 1']);
  await pasteNames('Zoe');

  await pressButtons('Add 1 competitor');

  expect(listNames()).toEqual(['Competitor 1', 'Zoe']);
});

test('a list past the limit says how many names to remove', async () => {
  await openCompetitors(['Ava']);

  await pasteNames('Zoe\n'.repeat(130));

  expect(screen.getByRole('alert')).toHaveTextContent(/Remove 3 names/);
});

test('closing the sheet asks before discarding typed names', async () => {
  await openCompetitors(['Ava']);
  await pasteNames('Zoe');

  await pressButtons('Close');

  expect(screen.getByText('Discard these names?')).toBeOnTheScreen();
});

test('closing the rename sheet asks before discarding a typed name', async () => {
  await openCompetitors(['Competitor 1']);
  await pressButtons('Competitor 1', 'Add name');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Zoe');

  await pressButtons('Close');

  expect(screen.getByText('Discard this name?')).toBeOnTheScreen();
});

test('the rename sheet closes at once when nothing was typed', async () => {
  await openCompetitors(['Competitor 1']);
  await pressButtons('Competitor 1', 'Add name');

  await pressButtons('Close');

  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('Save and next names one placeholder after another', async () => {
  const {listNames} = await openCompetitors(['Competitor 1', 'Competitor 2']);
  await pressButtons('Competitor 1', 'Add name');

  fireEvent.changeText(screen.getByLabelText('Name'), 'Ava');
  await pressButtons('Save and next');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Maya');
  await pressButtons('Save');

  expect(listNames()).toEqual(['Ava', 'Maya']);
});

test('the arrows change the order', async () => {
  const {listNames} = await openCompetitors(['Ava', 'Maya', 'Priya']);

  await pressButtons('Move Priya up');

  expect(listNames()).toEqual(['Ava', 'Priya', 'Maya']);
});

test('Mark as withdrawn withdraws the competitor', async () => {
  const {listCompetitors} = await openCompetitors(['Ava']);

  await pressButtons('Ava', 'Mark as withdrawn');

  expect(listCompetitors()[0].status).toBe('withdrawn');
});

test('the reading order of the rows follows a move', async () => {
  await openCompetitors(['Ava', 'Maya', 'Priya']);

  await pressButtons('Move Priya up');

  const rows = screen.getAllByRole('button', {name: /^(Ava|Maya|Priya)$/});
  expect(rows.map(({props}) => props.accessibilityLabel)).toEqual(['Ava', 'Priya', 'Maya']);
});

test('a withdrawal can be undone', async () => {
  const {listCompetitors} = await openCompetitors(['Ava']);
  await pressButtons('Ava', 'Mark as withdrawn');

  await pressButtons('Undo');

  expect(listCompetitors()[0].status).toBe('waiting');
});
