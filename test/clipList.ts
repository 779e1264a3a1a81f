import {createAthlete, createHistory, createResult, PREMIUM_USER, serveRoster} from './athletes';
import {createClip, FakeClipServer} from './clips';
import {chooseOption} from './controls';
import {createFakePhone} from './fakeServices';
import {advanceTime, renderApp} from './render';

const result = createResult();
export const PLAY_LABEL = /^Play Traditional Forms/;

/** Renders an athlete's Clips tab, with `clipCount` clips on the server. */
export async function openClips({user = PREMIUM_USER, isOwner = true, clipCount = 1} = {}) {
  const phone = createFakePhone(user);
  const athlete = createAthlete({isOwner});
  const clipServer = new FakeClipServer(phone);
  const {clips} = clipServer;
  for (let index = 0; index < clipCount; index += 1) {
    clips.push(createClip({athleteId: athlete.id, ringId: result.ringId}));
  }
  serveRoster(phone, [athlete]);
  phone.server.on(`GET /athletes/${athlete.id}/history`, {body: createHistory([result])});
  phone.server.on(`GET /athletes/${athlete.id}/clips`, () => ({body: {clips: [...clips]}}));
  phone.server.on('GET /users/me/clip-usage', {
    body: {usedBytes: 1.5 * 1024 ** 3, quotaBytes: 10 * 1024 ** 3},
  });
  const app = await renderApp(phone, {name: 'Athlete', params: {athleteId: athlete.id}});
  await chooseOption('Clips');
  await advanceTime(100);
  return {...app, phone, device: phone.clipDevice, clipServer};
}
