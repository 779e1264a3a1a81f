import type {Knex} from 'knex';
import {runPrepared} from '../../database/preparedStatements.ts';

/** The sign-in state of one address. It outlives its code, so that a new code keeps the failure count. */
export interface SignInCode {
  emailHash: string;
  codeHash: string | null;
  expiresAt: string;
  failureCount: number;
  lockedUntil: string | null;
}

export interface Session {
  tokenHash: string;
  userId: string;
  expiresAt: string;
}

export interface AuthStore {
  /** Inserts `initial` unless its address has a row, and returns that row, locked. */
  lockCode(initial: SignInCode): Promise<SignInCode>;
  updateCode(emailHash: string, fields: Partial<SignInCode>): Promise<void>;
  deleteCode(emailHash: string): Promise<void>;
  findSession(tokenHash: string): Promise<Session | undefined>;
  insertSession(session: Session): Promise<void>;
  deleteSession(tokenHash: string): Promise<void>;
  deleteExpiredBefore(timestamp: string): Promise<void>;
}

const FIND_SESSION = {
  name: 'findSession',
  sql: `
    select token_hash as "tokenHash", user_id as "userId", expires_at as "expiresAt"
    from sessions where token_hash = :tokenHash`,
};

export function createAuthStore(knex: Knex): AuthStore {
  return {
    async lockCode(initial) {
      const [row] = await knex<SignInCode>('signInCodes')
        .insert(initial)
        .onConflict('emailHash')
        .merge(['emailHash'])
        .returning('*');
      return row ?? initial;
    },
    updateCode: (emailHash, fields) => knex('signInCodes').where({emailHash}).update(fields),
    deleteCode: emailHash => knex('signInCodes').where({emailHash}).delete(),
    async findSession(tokenHash) {
      const [session] = await runPrepared<Session>(knex, FIND_SESSION, {tokenHash});
      return session;
    },
    insertSession: session => knex('sessions').insert(session),
    deleteSession: tokenHash => knex('sessions').where({tokenHash}).delete(),
    async deleteExpiredBefore(timestamp) {
      await knex('signInCodes').where('expiresAt', '<', timestamp).delete();
      await knex('sessions').where('expiresAt', '<', timestamp).delete();
    },
  };
}
