import type {Stores} from '../../database/stores.ts';
import type {Schemas} from '../../http/api.ts';
import type {Signal} from '../../realtime/signals.ts';
import type {Athlete} from './store.ts';

export function createUpdateSignals(userIds: string[], topic: Schemas['UserTopic']): Signal[] {
  return [...new Set(userIds)].map(userId => ({type: 'user.updated', userId, topic}));
}

export function createAccessSignals(userIds: string[]): Signal[] {
  return [...new Set(userIds)].map(userId => ({type: 'user.access_changed', userId}));
}

export async function listLinkedUserIds(stores: Stores, athleteIds: string[]): Promise<string[]> {
  const links = await stores.links.listAcceptedByAthletes(athleteIds);
  return links.map(({linkedUserId}) => linkedUserId);
}

/** Makes the phones of the athletes' owners and linked users fetch them again. */
export async function publishAthletesUpdated(stores: Stores, athletes: Athlete[]): Promise<void> {
  const athleteIds = athletes.map(({id}) => id);
  const ownerIds = athletes.map(({ownerId}) => ownerId);
  const userIds = [...ownerIds, ...(await listLinkedUserIds(stores, athleteIds))];
  await stores.signals.publish(...createUpdateSignals(userIds, 'athletes'));
}
