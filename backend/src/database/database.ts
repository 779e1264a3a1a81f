import type {Jobs} from '../jobs/jobs.ts';
import type {CreateRateLimiter} from '../rateLimits.ts';
import type {SignalListener} from '../realtime/signals.ts';
import type {Stores} from './stores.ts';

export type StopFunction = () => Promise<void>;

/** All state that server processes share. */
export interface Database {
  /** Stores outside any transaction. Do not use them inside `transact`: they would wait for a second connection. */
  stores: Stores;
  /** Commits when `work` resolves and rolls back when it throws. Lock a user before a ring. */
  transact<Result>(work: (stores: Stores) => Promise<Result>): Promise<Result>;
  createRateLimiter: CreateRateLimiter;
  listen(listener: SignalListener): Promise<StopFunction>;
  runJobs(jobs: Jobs): Promise<StopFunction>;
  checkHealth(): Promise<void>;
  close(): Promise<void>;
}
