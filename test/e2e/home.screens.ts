import {randomUUID} from 'node:crypto';
import {
  createRing,
  enterScore,
  finishRing,
  joinRing,
  recordBout,
} from '../../backend/test/rings.ts';
import {test} from './support/fixtures.ts';
import {openTab} from './support/season.ts';

const LONG_NAME = 'Maximiliana Okafor-Featherstonehaugh III';
const LONG_TOURNAMENT_NAME = 'Pacific Northwest Spring Regional Finals';

test('home and today without rings', async ({server, openPhone}) => {
  const phone = await openPhone(await server.createUser());
  await phone.getByText('Ready for tournament day').waitFor();
  await phone.captureScreenshot('home-empty');
  await openTab(phone, 'Today');
  await phone.getByText('No rings today').waitFor();
  await phone.captureScreenshot('today-empty');
});

test('home and today on a tournament day', async ({server, openPhone, isSmallPhone}) => {
  const user = await server.createUser({plan: 'premium'});
  const otherScorer = await server.createUser({plan: 'premium'});
  const earlierTournament = {id: randomUUID(), name: 'Winter Open', date: '2026-01-10'};
  const earlierRing = await createRing(otherScorer, {
    tournament: earlierTournament,
    label: 'Ring 3',
  });
  await joinRing(user, earlierRing, 'watcher');
  await finishRing(otherScorer, earlierRing);

  const tournament = {
    id: randomUUID(),
    name: isSmallPhone ? LONG_TOURNAMENT_NAME : 'Spring Regional',
    date: new Date().toLocaleDateString('en-CA'),
  };
  const closedRing = await createRing(otherScorer, {
    tournament,
    label: 'Ring 2',
    eventType: 'weapons_creative',
    division: {gender: 'male', ageBand: '9–10', rankBand: 'Color Belt'},
    names: [isSmallPhone ? LONG_NAME : 'Leo Tran', 'Sam Ortiz', 'Eli Novak'],
  });
  await joinRing(user, closedRing, 'watcher');
  await finishRing(otherScorer, closedRing);
  const bracketRing = await createRing(otherScorer, {
    tournament,
    label: 'Ring 6',
    eventType: 'point_sparring',
    division: {gender: 'female', ageBand: '30–39', rankBand: '1st Degree'},
  });
  await joinRing(user, bracketRing, 'watcher');
  await recordBout(otherScorer, bracketRing, 1, ['Ava', 5], ['Maya', 3]);
  const leaderName = isSmallPhone ? LONG_NAME : 'Maya Okafor';
  const ring = await createRing(user, {tournament, names: [leaderName, 'Ava Chen', 'Zoe Park']});
  await enterScore(user, ring, leaderName, [9.5, 9.6, 9.4]);
  await enterScore(user, ring, 'Ava Chen', [9.4, 9.4, 9.4]);

  const phone = await openPhone(user);
  await phone.getByText(/1 of 3 bouts/).waitFor();
  await phone.captureScreenshot('home');
  await phone.getButton(/^Ring 2, /).scrollIntoViewIfNeeded();
  await phone.captureScreenshot('home-following');
  await openTab(phone, 'Today');
  await phone.getByText('3 rings').waitFor();
  await phone.captureScreenshot('today');
  await phone.pressButtons('Earlier days');
  await phone.captureScreenshot('today-earlier-days');
  await phone.pressButtons(/^Winter Open/);
  await phone.getByText('1 ring', {exact: true}).waitFor();
  await phone.captureScreenshot('today-earlier-day');
});

test('unsent changes', async ({server, openPhone, isSmallPhone}) => {
  const user = await server.createUser();
  const name = isSmallPhone ? LONG_NAME : 'Maya Okafor';
  const ring = await createRing(user, {names: [name, 'Ava Chen']});
  const phone = await openPhone(user);
  await phone.getButton(/^Ring 14, /).waitFor();
  await phone.waitForFunction(() => localStorage.getItem('persist:rings')?.includes('Ring 14'));
  await phone.setAirplaneMode(true);

  const createCommand = (competitorName, refusalCode) => ({
    id: randomUUID(),
    userId: user.id,
    ringId: ring.id,
    ringLabel: 'Ring 14',
    issuedAt: new Date().toISOString(),
    competitorNames: {[ring.ids[competitorName]]: competitorName},
    action: {
      type: 'addEntry',
      id: randomUUID(),
      competitorId: ring.ids[competitorName],
      round: 0,
      judgeScores: [9.5, 9.6, 9.4],
    },
    refusalCode,
  });
  const commands = [createCommand(name, 'competitor_withdrawn'), createCommand('Ava Chen', null)];
  await phone.addInitScript(
    queue => localStorage.setItem('persist:queue', queue),
    JSON.stringify({commands: JSON.stringify(commands)}),
  );
  await phone.reload();
  await phone.getByText('No signal').waitFor();
  await phone.captureScreenshot('home-offline');
  await phone.pressButtons(/^1 change wasn’t saved/);
  await phone.captureScreenshot('unsent');
  await phone.pressButtons('Discard');
  await phone.captureScreenshot('unsent-discard');
  await phone.pressButtons('Discard for good');
  await phone.setAirplaneMode(false);
  await phone.getByText('Everything’s sent').waitFor();
  await phone.captureScreenshot('unsent-empty');
});
