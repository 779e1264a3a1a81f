import {Logger as WorkerLogger, run} from 'graphile-worker';
import type {Logger} from 'pino';
import type {StopFunction} from '../database/database.ts';
import type {Jobs} from './jobs.ts';

export async function runPostgresJobs(
  databaseUrl: string,
  {tasks, hourlyTaskNames}: Jobs,
  logger: Logger,
): Promise<StopFunction> {
  const runner = await run({
    connectionString: databaseUrl,
    maxPoolSize: 3,
    taskList: tasks,
    crontab: hourlyTaskNames.map(taskName => `0 * * * * ${taskName}`).join('\n'),
    noHandleSignals: true,
    // The worker's own messages quote error text, which can hold user data.
    logger: new WorkerLogger(() => () => undefined),
  });
  runner.events.on('job:error', ({job, error}) =>
    logger.error({taskName: job.task_identifier, error}, 'Job failed'),
  );
  return () => runner.stop();
}
