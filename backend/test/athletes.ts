import {randomUUID} from 'node:crypto';
import type supertest from 'supertest';
import {formatLocalDate} from '../dev/seed/context.ts';
import type {PlanStatus} from '../src/domain/index.ts';
import type {RequestBody, Schemas} from '../src/http/api.ts';
import type {ApiClient} from './apiClient.ts';
import {createRing, finishRing, type TestRing} from './rings.ts';
import type {TestServer, TestUser} from './testServer.ts';

type AthleteBody = RequestBody<'createAthlete'>;

export function createAthleteBody(fields: Partial<AthleteBody> = {}): AthleteBody {
  return {
    id: randomUUID(),
    name: 'Ava Lindqvist',
    gender: 'female',
    birthYear: 2014,
    rank: 'degree_1',
    ...fields,
  };
}

/** Returns the athlete's id. */
export async function createAthlete(
  owner: ApiClient,
  fields?: Partial<AthleteBody>,
): Promise<string> {
  const body = createAthleteBody(fields);
  await owner.post('/athletes', body).expect(200);
  return body.id;
}

export interface TestOwner extends TestUser {
  athleteId: string;
}

export async function createOwner(
  server: TestServer,
  plan: PlanStatus = 'premium',
): Promise<TestOwner> {
  const user = await server.createUser({plan});
  return {...user, athleteId: await createAthlete(user)};
}

export async function listAthletes(user: ApiClient): Promise<Schemas['RosterAthlete'][]> {
  const response = await user.get('/athletes').expect(200);
  return (response.body as {athletes: Schemas['RosterAthlete'][]}).athletes;
}

export function markAthlete(
  user: ApiClient,
  ring: TestRing,
  name: string,
  athleteId: string,
): supertest.Test {
  return user.put(`/rings/${ring.id}/competitors/${ring.ids[name]}/athlete`, {athleteId});
}

export function unmarkAthlete(user: ApiClient, ring: TestRing, name: string): supertest.Test {
  return user.delete(`/rings/${ring.id}/competitors/${ring.ids[name]}/athlete`);
}

export async function listRingMarks(
  user: ApiClient,
  ring: TestRing,
): Promise<Schemas['RingMark'][]> {
  const response = await user.get(`/rings/${ring.id}/marks`).expect(200);
  return (response.body as {marks: Schemas['RingMark'][]}).marks;
}

export function getToday(): string {
  return formatLocalDate(new Date());
}

export async function getHistory(
  user: ApiClient,
  athleteId: string,
  query: {today?: string; season?: number} = {},
): Promise<Schemas['History']> {
  const response = await user
    .get(`/athletes/${athleteId}/history`)
    .query({today: getToday(), ...query})
    .expect(200);
  return response.body as Schemas['History'];
}

/** Closes a forms ring in which the athlete, marked as competitor "Ava", is last, in `place`. */
export async function recordPlacement(
  owner: ApiClient,
  athleteId: string,
  place: number,
  date = getToday(),
): Promise<TestRing> {
  const names = [...Array.from({length: place - 1}, (_, index) => `Opponent ${index + 1}`), 'Ava'];
  const tournament = {id: randomUUID(), name: 'Spring Regional', date};
  const ring = await createRing(owner, {names, tournament});
  await markAthlete(owner, ring, 'Ava', athleteId).expect(204);
  await finishRing(owner, ring);
  return ring;
}

/** Sends an invitation, or a request when `athleteId` is omitted. */
export async function createLink(
  sender: ApiClient,
  email: string,
  athleteId?: string,
): Promise<Schemas['Link']> {
  const body = {email, athleteId, relationship: 'instructor'};
  return (await sender.post('/links', body).expect(200)).body as Schemas['Link'];
}

/** Returns the id of the accepted link. */
export async function linkUser(
  owner: ApiClient,
  athleteId: string,
  user: TestUser,
): Promise<string> {
  const {id} = await createLink(owner, user.email, athleteId);
  await user.post(`/links/${id}/accept`, {}).expect(200);
  return id;
}

export async function listLinks(user: ApiClient): Promise<Schemas['Link'][]> {
  return ((await user.get('/links').expect(200)).body as {links: Schemas['Link'][]}).links;
}
