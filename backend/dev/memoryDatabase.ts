import {Mutex} from 'async-mutex';
import type {Logger} from 'pino';
import {RateLimiterMemory} from 'rate-limiter-flexible';
import type {Database} from '../src/database/database.ts';
import type {Stores} from '../src/database/stores.ts';
import type {Jobs} from '../src/jobs/jobs.ts';
import type {SignalListener} from '../src/realtime/signals.ts';
import {createMemoryStores} from './stores/index.ts';
import {MemoryTables} from './stores/tables.ts';

/** setTimeout fires at once for a longer delay. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

type Effect = () => void;

/** Holds everything in this process. A failed job is logged and not retried. */
export function createMemoryDatabase(logger: Logger): Database {
  const tables = new MemoryTables();
  const rowStores = createMemoryStores(tables);
  const mutex = new Mutex();
  let listener: SignalListener | undefined;
  let jobs: Jobs | undefined;

  function scheduleJob(taskName: string, payload: object, runAt?: string): void {
    const delayMs = runAt === undefined ? 0 : Math.max(0, Date.parse(runAt) - Date.now());
    setTimeout(
      () => {
        jobs?.tasks[taskName]?.(payload).catch((error: unknown) =>
          logger.error({taskName, error}, 'Job failed'),
        );
      },
      Math.min(delayMs, MAX_TIMER_DELAY_MS),
    ).unref();
  }

  function createStores(runEffect: (effect: Effect) => void): Stores {
    return {
      ...rowStores,
      jobs: {
        enqueue: async (taskName, payload, runAt) =>
          runEffect(() => scheduleJob(taskName, payload, runAt)),
      },
      signals: {
        publish: async (...signals) =>
          runEffect(() => signals.forEach(signal => listener?.onSignal(signal))),
      },
    };
  }

  return {
    stores: createStores(effect => effect()),
    transact: work =>
      mutex.runExclusive(async () => {
        const rollBack = tables.createCheckpoint();
        const effects: Effect[] = [];
        try {
          const result = await work(createStores(effect => effects.push(effect)));
          effects.forEach(effect => effect());
          return result;
        } catch (error) {
          rollBack();
          throw error;
        }
      }),
    createRateLimiter: limit => new RateLimiterMemory(limit),
    async listen(newListener) {
      listener = newListener;
      return async () => void (listener = undefined);
    },
    async runJobs(newJobs) {
      jobs = newJobs;
      return async () => void (jobs = undefined);
    },
    checkHealth: async () => undefined,
    close: async () => undefined,
  };
}
