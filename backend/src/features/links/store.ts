import type {Knex} from 'knex';
import type {Relationship} from '../../domain/index.ts';

export interface Link {
  id: string;
  /** The athlete's owner sends an `invitation`. A `request` is sent to the owner. */
  kind: 'invitation' | 'request';
  /** Null in a `request` until the owner accepts it. */
  athleteId: string | null;
  requesterId: string;
  /** Normalized. It need not belong to an account. */
  recipientEmail: string;
  /** The user who may read the athlete. Null unless `status` is `accepted`. */
  linkedUserId: string | null;
  relationship: Relationship;
  status: 'pending' | 'accepted' | 'declined';
  createdAt: string;
}

export interface AcceptedLink extends Link {
  athleteId: string;
  linkedUserId: string;
}

export interface LinkStore {
  find(id: string): Promise<Link | undefined>;
  /** Like `find`, and serializes answers to the link. Lock its athlete first. */
  lock(id: string): Promise<Link | undefined>;
  /** Every link that the user sent or that was sent to `email`, newest first. */
  listByParty(userId: string, email: string): Promise<Link[]>;
  /** The links of every status that name the athlete. */
  listByAthlete(athleteId: string): Promise<Link[]>;
  listAcceptedByAthletes(athleteIds: string[]): Promise<AcceptedLink[]>;
  listAcceptedByLinkedUser(linkedUserId: string): Promise<AcceptedLink[]>;
  insert(link: Link): Promise<void>;
  update(id: string, fields: Partial<Link>): Promise<void>;
  delete(ids: string[]): Promise<void>;
}

export function createLinkStore(knex: Knex): LinkStore {
  const queryLinks = (): Knex.QueryBuilder<Link, Link[]> => knex('links');
  const queryAccepted = (): Knex.QueryBuilder<AcceptedLink, AcceptedLink[]> =>
    knex<AcceptedLink, AcceptedLink[]>('links').where({status: 'accepted'});
  return {
    find: id => queryLinks().where({id}).first(),
    lock: id => queryLinks().where({id}).forUpdate().first(),
    listByParty: (requesterId, recipientEmail) =>
      queryLinks().where({requesterId}).orWhere({recipientEmail}).orderBy('createdAt', 'desc'),
    listByAthlete: athleteId => queryLinks().where({athleteId}),
    listAcceptedByAthletes: athleteIds => queryAccepted().whereIn('athleteId', athleteIds),
    listAcceptedByLinkedUser: linkedUserId => queryAccepted().where({linkedUserId}),
    insert: link => knex('links').insert(link),
    update: (id, fields) => knex('links').where({id}).update(fields),
    delete: ids => knex('links').whereIn('id', ids).delete(),
  };
}
