import type {Knex} from 'knex';
import type {VideoProperties} from './inspection.ts';

export interface ClipProperties extends VideoProperties {
  /** Of the stored video, which differs from the uploaded one. */
  sizeBytes: number;
  /** 0 when the clip has no thumbnail. */
  thumbnailSizeBytes: number;
}

export interface Clip extends ClipProperties {
  id: string;
  athleteId: string;
  /** Null after the ring's creator has deleted the ring. */
  ringId: string | null;
  ownerId: string;
  /** Unique to one upload attempt, so that concurrent retries never write the same file. */
  storageId: string;
  createdAt: string;
}

export type ClipFilter = Pick<Clip, 'id'> | Pick<Clip, 'athleteId'>;

export interface ClipStore {
  find(id: string): Promise<Clip | undefined>;
  findByStorageId(storageId: string): Promise<Clip | undefined>;
  /** Newest first. */
  listByAthlete(athleteId: string): Promise<Clip[]>;
  /** The total size of the owner's videos and thumbnails. */
  sumSizeBytes(ownerId: string): Promise<number>;
  insert(clip: Clip): Promise<void>;
  /** Returns the deleted clips. */
  delete(filter: ClipFilter): Promise<Clip[]>;
}

export function createClipStore(knex: Knex): ClipStore {
  const queryClips = (): Knex.QueryBuilder<Clip, Clip[]> => knex('clips');
  return {
    find: id => queryClips().where({id}).first(),
    findByStorageId: storageId => queryClips().where({storageId}).first(),
    listByAthlete: athleteId => queryClips().where({athleteId}).orderBy('createdAt', 'desc'),
    async sumSizeBytes(ownerId) {
      const row = await queryClips()
        .where({ownerId})
        .first<{total: number | null}>(knex.raw('sum(size_bytes + thumbnail_size_bytes) as total'));
      return row.total ?? 0;
    },
    insert: clip => knex('clips').insert(clip),
    delete: filter => queryClips().where(filter).delete().returning('*'),
  };
}
