import type {Knex} from 'knex';
import type {BadgeKind} from '../../domain/index.ts';

export interface Badge {
  id: string;
  athleteId: string;
  kind: BadgeKind;
  /** The ring whose placement completed the badge. */
  ringId: string;
  awardedAt: string;
}

export interface BadgeStore {
  listByAthletes(athleteIds: string[]): Promise<Badge[]>;
  /** Inserts each badge, or updates the `ringId` of the athlete's badge of that kind. */
  save(badges: Badge[]): Promise<void>;
  delete(ids: string[]): Promise<void>;
}

export function createBadgeStore(knex: Knex): BadgeStore {
  return {
    listByAthletes: athleteIds => knex<Badge>('badges').whereIn('athleteId', athleteIds),
    async save(badges) {
      if (badges.length > 0) {
        await knex('badges').insert(badges).onConflict(['athleteId', 'kind']).merge(['ringId']);
      }
    },
    delete: ids => knex('badges').whereIn('id', ids).delete(),
  };
}
