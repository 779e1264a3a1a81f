import type {Knex} from 'knex';

/** A task that throws is retried with exponential backoff, so it must be safe to repeat. */
export type Task = (payload: unknown) => Promise<void>;

export interface Jobs {
  tasks: Record<string, Task>;
  /** Names of the tasks that also run once an hour, in one of the processes. */
  hourlyTaskNames: string[];
}

export interface JobStore {
  /** Commits with the surrounding transaction. `payload` holds ids only, never names or addresses. */
  enqueue(taskName: string, payload: object, runAt?: string): Promise<void>;
}

export function createJobStore(knex: Knex): JobStore {
  return {
    async enqueue(taskName, payload, runAt) {
      await knex.raw('select graphile_worker.add_job(?, ?::json, run_at => ?)', [
        taskName,
        JSON.stringify(payload),
        runAt ?? null,
      ]);
    },
  };
}
