import type {Knex} from 'knex';
import type {Schemas} from '../../http/api.ts';

export type NotificationKind = Schemas['Notification']['kind'];

/** Holds ids only. Names are joined when it is read. */
export interface Notification {
  id: string;
  kind: NotificationKind;
  /** Null for a link request to an address that had no account. */
  userId: string | null;
  ringId: string | null;
  athleteId: string | null;
  linkId: string | null;
  createdAt: string;
  isAcknowledged: boolean;
}

export interface Recipient {
  userId: string;
  /** The pending links that were sent to the user's address. */
  linkIds: string[];
}

export interface NotificationStore {
  /** One query for any number of rows. Skips a placement that its user was already notified of. */
  insert(notifications: Notification[]): Promise<void>;
  /** Newest first. */
  listUnacknowledged(recipient: Recipient, limit: number): Promise<Notification[]>;
  acknowledge(recipient: Recipient, ids: string[]): Promise<void>;
  /** Keeps link requests, which are deleted with their link. */
  deleteCreatedBefore(timestamp: string): Promise<void>;
  deleteByUser(userId: string): Promise<void>;
}

/** The rows are passed as one JSON parameter, since a statement takes at most 65,535 parameters. */
const INSERT_SQL = `
  insert into notifications (id, kind, user_id, ring_id, athlete_id, link_id, created_at, is_acknowledged)
  select * from json_to_recordset(?) as row (
    id uuid, kind text, "userId" uuid, "ringId" uuid, "athleteId" uuid, "linkId" uuid,
    "createdAt" timestamptz, "isAcknowledged" boolean
  )
  on conflict do nothing`;

export function createNotificationStore(knex: Knex): NotificationStore {
  const queryUnacknowledged = ({
    userId,
    linkIds,
  }: Recipient): Knex.QueryBuilder<Notification, Notification[]> =>
    knex<Notification, Notification[]>('notifications')
      .where({isAcknowledged: false})
      .where(query => void query.where({userId}).orWhereIn('linkId', linkIds));
  return {
    async insert(notifications) {
      await knex.raw(INSERT_SQL, [JSON.stringify(notifications)]);
    },
    listUnacknowledged: (recipient, limit) =>
      queryUnacknowledged(recipient).orderBy('createdAt', 'desc').limit(limit),
    async acknowledge(recipient, ids) {
      await queryUnacknowledged(recipient).whereIn('id', ids).update({isAcknowledged: true});
    },
    deleteCreatedBefore: timestamp =>
      knex('notifications').whereNull('linkId').where('createdAt', '<', timestamp).delete(),
    deleteByUser: userId => knex('notifications').where({userId}).delete(),
  };
}
