import {execFile, execFileSync} from 'node:child_process';
import {chown, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';

const UNPRIVILEGED_USER_NAME = 'nobody';

export interface PostgresCluster {
  databaseUrl: string;
  queryRows<Row>(sql: string): Promise<Row[]>;
  /** Stops without a checkpoint, as in a crash, so that the start recovers from the WAL. */
  restart(): Promise<void>;
  /** Also deletes the data directory. */
  stop(): Promise<void>;
}

function readCommandOutput(command: string, ...parameters: string[]): string {
  return execFileSync(command, parameters, {encoding: 'utf8'}).trim();
}

/** PostgreSQL refuses to run as root. */
function getProcessOwner(): {uid: number; gid: number} | undefined {
  return process.getuid?.() === 0
    ? {
        uid: Number(readCommandOutput('id', '-u', UNPRIVILEGED_USER_NAME)),
        gid: Number(readCommandOutput('id', '-g', UNPRIVILEGED_USER_NAME)),
      }
    : undefined;
}

/** Creates a cluster of its own in a temporary directory, listening only on loopback `port`. */
export async function startPostgresCluster(port: number): Promise<PostgresCluster> {
  const binaryDirectory = process.env.PG_BIN ?? readCommandOutput('pg_config', '--bindir');
  const dataDirectory = await mkdtemp(join(tmpdir(), 'ringtally-faults-'));
  const owner = getProcessOwner();
  if (owner) {
    await chown(dataDirectory, owner.uid, owner.gid);
  }
  const databaseUrl = `postgres://ringtally@127.0.0.1:${port}/postgres`;

  async function runProgram(name: string, ...parameters: string[]): Promise<string> {
    // No inherited PG* variable can then point a program at another cluster.
    const env = {PGDATA: dataDirectory, LC_ALL: 'C'};
    const options = {...owner, env, cwd: dataDirectory};
    return (await promisify(execFile)(join(binaryDirectory, name), parameters, options)).stdout;
  }

  const startParameters = [
    '--log=server.log',
    `--options=-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=''`,
  ];
  await runProgram('initdb', '--username=ringtally', '--auth=trust', '-E', 'UTF8', '--no-sync');
  await runProgram('pg_ctl', 'start', ...startParameters);

  return {
    databaseUrl,
    async queryRows<Row>(sql: string) {
      const jsonSql = `select coalesce(json_agg(result), '[]') from (${sql}) result`;
      return JSON.parse(await runProgram('psql', '-XAtc', jsonSql, databaseUrl)) as Row[];
    },
    async restart() {
      await runProgram('pg_ctl', 'restart', '--mode=immediate', ...startParameters);
    },
    async stop() {
      await runProgram('pg_ctl', 'stop', '--mode=immediate');
      await rm(dataDirectory, {recursive: true});
    },
  };
}
