import {randomUUID} from 'node:crypto';
import type {ResponseBody, Schemas} from '../src/http/api.ts';
import type {ApiClient} from './apiClient.ts';
import {createAthlete, createLink, linkUser, markAthlete} from './athletes.ts';
import {createClip, readFixture} from './clips.ts';
import {createEmail} from './emails.ts';
import {createRing, enterScore, finishRing, recordBout, type TestRing} from './rings.ts';
import type {TestServer, TestUser} from './testServer.ts';

/** A premium account with data of every feature. Each text that it has typed is unique. */
export interface PopulatedAccount {
  user: TestUser;
  /** Linked to the user's athlete, and the owner of an athlete to whom the user is linked. */
  linkedUser: TestUser;
  athlete: {id: string; name: string};
  closedRing: TestRing;
  openRing: TestRing;
  bracketRing: TestRing;
  entryId: string;
  boutId: string;
  clip: Schemas['Clip'];
  note: {id: string; text: string};
  opponentId: string;
  /** A pending request that `linkedUser` sent to the user. */
  receivedLinkId: string;
  notificationIds: string[];
  receipt: string;
  pushToken: string;
}

async function getBody<Body>(user: ApiClient, path: string): Promise<Body> {
  return (await user.get(path).expect(200)).body as Body;
}

/** Returns the id of the pending link that `user` receives. */
async function createLinks(
  user: TestUser,
  athleteId: string,
  linkedUser: TestUser,
): Promise<string> {
  await linkUser(user, athleteId, linkedUser);
  await linkUser(linkedUser, await createAthlete(linkedUser), user);
  await createLink(user, createEmail());
  return (await createLink(linkedUser, user.email)).id;
}

export async function createPopulatedAccount(server: TestServer): Promise<PopulatedAccount> {
  const user = await server.createUser({displayName: `Parent ${randomUUID()}`});
  const linkedUser = await server.createUser();
  const receipt = `fake.yearly.${randomUUID()}`;
  const pushToken = randomUUID();
  await user.post('/purchases', {store: 'app_store', receipt}).expect(200);
  await user.patch('/users/me', {pushToken}).expect(200);
  const athlete = {id: randomUUID(), name: `Athlete ${randomUUID()}`};
  await createAthlete(user, athlete);
  const receivedLinkId = await createLinks(user, athlete.id, linkedUser);

  const closedRing = await createRing(user);
  const openRing = await createRing(user);
  const bracketRing = await createRing(user, {eventType: 'point_sparring'});
  await markAthlete(user, closedRing, 'Ava', athlete.id).expect(204);
  await markAthlete(user, openRing, 'Ava', athlete.id).expect(204);
  await finishRing(user, closedRing);
  await enterScore(user, openRing, 'Ava', [9.5, 9.6, 9.4]).expect(200);
  await recordBout(user, bracketRing, 1, ['Ava', 5], ['Maya', 2]).expect(200);

  const note = {id: randomUUID(), text: `Note ${randomUUID()}`};
  const noteBody = {ringId: openRing.id, competitorId: openRing.ids.Maya, text: note.text};
  await user.put(`/notes/${note.id}`, noteBody).expect(200);
  const clip = await createClip(
    {user, athleteId: athlete.id, ring: closedRing},
    {thumbnail: readFixture('thumbnail.jpg')},
  );

  const {opponents} = await getBody<ResponseBody<'listOpponents'>>(user, '/opponents');
  const deletedOpponent = opponents.find(({name}) => name === 'Zoe');
  await user.delete(`/opponents/${deletedOpponent?.id}`).expect(204);
  const {entries} = await getBody<Schemas['RingSnapshot']>(user, `/rings/${openRing.id}`);
  const {bouts} = await getBody<Schemas['RingSnapshot']>(user, `/rings/${bracketRing.id}`);
  const {notifications} = await getBody<ResponseBody<'listNotifications'>>(user, '/notifications');
  return {
    user,
    linkedUser,
    athlete,
    closedRing,
    openRing,
    bracketRing,
    clip,
    note,
    receivedLinkId,
    receipt,
    pushToken,
    entryId: entries[0]?.id ?? '',
    boutId: bouts[0]?.id ?? '',
    opponentId: opponents.find(({name}) => name === 'Maya')?.id ?? '',
    notificationIds: notifications.map(({id}) => id),
  };
}

/** The texts that only the account and its linked users may see. */
export function listPrivateTexts(account: PopulatedAccount): string[] {
  const {user, athlete, note, pushToken} = account;
  return [user.email, user.displayName, athlete.name, note.text, pushToken];
}
