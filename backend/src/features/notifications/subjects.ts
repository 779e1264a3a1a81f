import type {Stores} from '../../database/stores.ts';
import {LAST_MEDAL_PLACE, type Ring} from '../../domain/index.ts';
import type {Schemas} from '../../http/api.ts';
import type {MarkDetails} from '../athletes/markStore.ts';
import type {Athlete} from '../athletes/store.ts';
import type {Link} from '../links/store.ts';
import type {User} from '../users/store.ts';
import type {Notification} from './store.ts';

/** What a batch of notifications refers to, and what of it the reader follows now. */
interface Subjects {
  rings: Ring[];
  followedRingIds: string[];
  followedAthletes: Athlete[];
  marks: MarkDetails[];
  pendingLinks: Link[];
  requesters: Pick<User, 'id' | 'displayName'>[];
}

export async function loadSubjects(
  stores: Stores,
  userId: string,
  notifications: Notification[],
  pendingLinks: Link[],
): Promise<Subjects> {
  const ringIds = notifications.flatMap(({ringId}) => ringId ?? []);
  const athleteIds = notifications.flatMap(({athleteId}) => athleteId ?? []);
  const acceptedLinks = await stores.links.listAcceptedByLinkedUser(userId);
  const followedAthletes = (await stores.athletes.listByIds(athleteIds)).filter(
    ({id, ownerId}) => ownerId === userId || acceptedLinks.some(link => link.athleteId === id),
  );
  const memberships = await stores.memberships.listByUser(userId, ringIds);
  return {
    rings: (await stores.rings.listStates(ringIds)).map(({ring}) => ring),
    followedRingIds: memberships.map(({ringId}) => ringId),
    followedAthletes,
    marks: await stores.marks.listByAthletes(followedAthletes.map(({id}) => id)),
    pendingLinks,
    requesters: await stores.users.listDisplayNames(pendingLinks.map(link => link.requesterId)),
  };
}

function findRing({rings}: Subjects, id: string | null): Schemas['NotificationRing'] | undefined {
  const ring = rings.find(candidate => candidate.id === id);
  return (
    ring && {id: ring.id, label: ring.label, eventType: ring.eventType, tournament: ring.tournament}
  );
}

/** Returns undefined when the reader has lost access to the subject, or the notification no longer holds. */
export function describeNotification(
  {id, kind, createdAt, ringId, athleteId, linkId}: Notification,
  subjects: Subjects,
): Schemas['Notification'] | undefined {
  const ring = findRing(subjects, ringId);
  switch (kind) {
    case 'ring_closed':
      return ring && subjects.followedRingIds.includes(ring.id)
        ? {id, kind, createdAt, ring}
        : undefined;
    case 'athlete_placed': {
      const athlete = subjects.followedAthletes.find(candidate => candidate.id === athleteId);
      const place = subjects.marks.find(
        mark => mark.athleteId === athleteId && mark.ringId === ringId,
      )?.place;
      return ring && athlete && place && place <= LAST_MEDAL_PLACE
        ? {id, kind, createdAt, ring, athlete: {id: athlete.id, name: athlete.name}, place}
        : undefined;
    }
    case 'link_requested': {
      const link = subjects.pendingLinks.find(candidate => candidate.id === linkId);
      const requester = subjects.requesters.find(user => user.id === link?.requesterId);
      const requesterName = requester?.displayName ?? '';
      return link && {id, kind, createdAt, link: {id: link.id, kind: link.kind, requesterName}};
    }
  }
}
