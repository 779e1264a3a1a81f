import {createRing} from '../../backend/test/rings.ts';
import {test} from './support/fixtures.ts';
import {createPastMeeting, ATHLETE_NAME} from './support/opponents.ts';
import {openAthlete, openTab} from './support/season.ts';

/** How a screen looks when nothing is cached and its request hangs or fails. */
const STATES = {
  loading: {
    handleRoute: () => undefined,
    getStateIndicator: phone => phone.getByRole('progressbar', {name: 'Loading'}),
  },
  error: {
    handleRoute: route => route.abort(),
    getStateIndicator: phone => phone.getByRole('button', {name: /Retry/}),
  },
};

async function openRosterItem(phone, ...labels) {
  await openTab(phone, 'Roster');
  await phone.pressButtons(...labels);
}

const TABS = {
  home: {url: /\/api\/rings$/, openScreen: () => undefined},
  today: {url: /\/api\/rings\?date/, openScreen: phone => openTab(phone, 'Today')},
  roster: {url: /\/api\/athletes$/, openScreen: phone => openTab(phone, 'Roster')},
};

const DETAIL_SCREENS = {
  history: {url: /\/history\?/, openScreen: phone => openAthlete(phone, ATHLETE_NAME)},
  clips: {
    url: /\/athletes\/.*\/clips/,
    openScreen: phone => openAthlete(phone, ATHLETE_NAME).then(() => phone.chooseOption('Clips')),
  },
  links: {url: /\/api\/links$/, openScreen: phone => openRosterItem(phone, /^Links/)},
  opponents: {url: /\/api\/opponents$/, openScreen: phone => openRosterItem(phone, /^Opponents/)},
  opponent: {
    url: /\/api\/opponents\/./,
    openScreen: phone => openRosterItem(phone, /^Opponents/, /^Hana Kim/),
  },
};

async function captureScreens(phone, screens, stateName) {
  const {handleRoute, getStateIndicator} = STATES[stateName];
  await phone.addInitScript(() => localStorage.removeItem('persist:api'));
  for (const [screenName, {url, openScreen}] of Object.entries(screens)) {
    await phone.route(url, handleRoute);
    await phone.reload();
    await openScreen(phone);
    await getStateIndicator(phone).first().waitFor();
    await phone.captureScreenshot(`state-${screenName}-${stateName}`);
    await phone.unroute(url);
  }
}

for (const stateName of Object.keys(STATES)) {
  test(`tabs in their ${stateName} state`, async ({server, openPhone}) => {
    await captureScreens(await openPhone(await server.createUser()), TABS, stateName);
  });

  test(`detail screens in their ${stateName} state`, async ({server, openPhone}) => {
    const {owner} = await createPastMeeting(server);
    await captureScreens(await openPhone(owner), DETAIL_SCREENS, stateName);
  });
}

test('a ring that is not on the phone', async ({server, openPhone}) => {
  const scorer = await server.createUser();
  const ring = await createRing(scorer);
  const phone = await openPhone(scorer);
  await phone.addInitScript(() => localStorage.removeItem('persist:rings'));
  await phone.getButton(/^Ring 14/).waitFor();
  await phone.waitForFunction(id => localStorage.getItem('persist:api')?.includes(id), ring.id);
  await phone.setAirplaneMode(true);
  await phone.reload();

  await phone.pressButtons(/^Ring 14/);
  await phone.getButton('Retry').waitFor();
  await phone.captureScreenshot('state-ring-error');

  await scorer.delete(`/rings/${ring.id}`).expect(204);
  await phone.setAirplaneMode(false);
  await phone.getByText('This ring isn’t available').waitFor();
  await phone.captureScreenshot('state-ring-deleted');
});
