import {randomUUID} from 'node:crypto';
import type {Stores} from '../../database/stores.ts';
import type {Dependencies} from '../../dependencies.ts';
import {
  DAY_MS,
  groupBy,
  LAST_MEDAL_PLACE,
  type RingEvent,
  type RingState,
} from '../../domain/index.ts';
import type {AthleteMark} from '../athletes/markStore.ts';
import type {AthleteObserver} from '../athletes/observer.ts';
import type {Link} from '../links/store.ts';
import type {RingObserver} from '../rings/observer.ts';
import type {Notification} from './store.ts';
import {isKindEnabled} from './toggles.ts';

/** A mark set later than this after closing fills in history and notifies nobody. */
const MAX_MARK_DELAY_MS = DAY_MS;

type Subject = Pick<Notification, 'kind'> &
  Partial<Pick<Notification, 'ringId' | 'athleteId' | 'linkId'>>;
type Draft = Subject & {userId: string};

async function createPlacementDrafts(
  stores: Stores,
  {ring, ranking}: RingState,
  marks: AthleteMark[],
): Promise<Draft[]> {
  const medalistIds = ranking
    .filter(({place}) => place <= LAST_MEDAL_PLACE)
    .map(({competitorId}) => competitorId);
  // The lock keeps an athlete from being deleted before the rows that refer to them are inserted.
  const athletes = await stores.athletes.lock(marks.map(({athleteId}) => athleteId));
  const medalists = athletes.filter(({id}) =>
    marks.some(mark => mark.athleteId === id && medalistIds.includes(mark.competitorId)),
  );
  const links = await stores.links.listAcceptedByAthletes(medalists.map(({id}) => id));
  const linksByAthleteId = groupBy(links, ({athleteId}) => athleteId);
  return medalists.flatMap(({id: athleteId, ownerId}) => {
    const linkedUserIds = (linksByAthleteId.get(athleteId) ?? []).map(link => link.linkedUserId);
    return [ownerId, ...linkedUserIds].map((userId): Draft => ({
      kind: 'athlete_placed',
      userId,
      ringId: ring.id,
      athleteId,
    }));
  });
}

/** Stores and pushes notifications inside the transactions that cause them. */
export class NotificationObserver implements RingObserver, AthleteObserver {
  constructor(private readonly dependencies: Dependencies) {}

  async onEvents(stores: Stores, state: RingState, events: RingEvent[]): Promise<void> {
    if (!events.some(({type}) => type === 'ring.closed')) {
      return;
    }
    const ringId = state.ring.id;
    const members = await stores.memberships.listByRing(ringId);
    await this.notifyUsers(stores, [
      ...members.map(({userId}): Draft => ({kind: 'ring_closed', userId, ringId})),
      ...(await createPlacementDrafts(stores, state, await stores.marks.listByRing(ringId))),
    ]);
  }

  /** The owner who marks an athlete after closing already sees the place, but linked users do not. */
  async onMarkSet(stores: Stores, state: RingState, mark: AthleteMark): Promise<void> {
    const {closedAt} = state.ring;
    const nowMs = this.dependencies.getNow().getTime();
    if (closedAt === null || nowMs - Date.parse(closedAt) > MAX_MARK_DELAY_MS) {
      return;
    }
    const drafts = await createPlacementDrafts(stores, state, [mark]);
    await this.notifyUsers(
      stores,
      drafts.filter(({userId}) => userId !== mark.userId),
    );
  }

  async onLinkRequested(stores: Stores, link: Link): Promise<void> {
    const subject: Subject = {kind: 'link_requested', linkId: link.id};
    const recipient = await stores.users.findByEmail(link.recipientEmail);
    if (recipient) {
      await this.notifyUsers(stores, [{...subject, userId: recipient.id}]);
    } else {
      await stores.notifications.insert([this.createNotification(subject)]);
    }
  }

  private async notifyUsers(stores: Stores, drafts: Draft[]): Promise<void> {
    const users = await stores.users.listByIds([...new Set(drafts.map(({userId}) => userId))]);
    const usersById = new Map(users.map(user => [user.id, user]));
    const enabledDrafts = drafts.filter(({userId, kind}) => {
      const user = usersById.get(userId);
      return user !== undefined && isKindEnabled(user, kind);
    });
    await stores.notifications.insert(enabledDrafts.map(draft => this.createNotification(draft)));

    const pushes = enabledDrafts.flatMap(({userId, kind}) => {
      const pushToken = usersById.get(userId)?.pushToken;
      return pushToken ? [{userId, pushToken, kind}] : [];
    });
    await this.dependencies.pushSender.send(stores, pushes);
  }

  private createNotification(fields: Subject | Draft): Notification {
    return {
      id: randomUUID(),
      userId: null,
      ringId: null,
      athleteId: null,
      linkId: null,
      createdAt: this.dependencies.getNow().toISOString(),
      isAcknowledged: false,
      ...fields,
    };
  }
}
