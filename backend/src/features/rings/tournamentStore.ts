import type {Knex} from 'knex';
import type {Tournament} from '../../domain/index.ts';

export interface TournamentStore {
  /** Returns false when the id exists. */
  insert(tournament: Tournament, createdBy: string): Promise<boolean>;
  hasMember(tournamentId: string, userId: string): Promise<boolean>;
  addMember(tournamentId: string, userId: string): Promise<void>;
}

export function createTournamentStore(knex: Knex): TournamentStore {
  return {
    async insert(tournament, createdBy) {
      const rows = await knex('tournaments')
        .insert({...tournament, createdBy})
        .onConflict('id')
        .ignore()
        .returning('id');
      return rows.length > 0;
    },
    async hasMember(tournamentId, userId) {
      const rows = await knex('tournamentMembers').where({tournamentId, userId});
      return rows.length > 0;
    },
    async addMember(tournamentId, userId) {
      await knex('tournamentMembers').insert({tournamentId, userId}).onConflict().ignore();
    },
  };
}
