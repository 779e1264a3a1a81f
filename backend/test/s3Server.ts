import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {createS3Client, type S3Settings} from '../src/features/clips/storage/s3Storage.ts';
import {findFreePorts} from './freePorts.ts';

const HOST = '127.0.0.1';
const START_TIMEOUT_MS = 50_000;
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap(name => [
  `-${name}.port`,
  `-${name}.port.grpc`,
]);

export const S3_SERVER_MISSING_MESSAGE =
  'The local S3 server needs the `weed` program of SeaweedFS on PATH.';

export interface S3Server {
  settings: S3Settings;
  stop(): Promise<void>;
}

export function isS3ServerInstalled(): boolean {
  return spawnSync('weed', ['version']).status === 0;
}

async function createBucketWhenReady(settings: S3Settings): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  for (;;) {
    try {
      await createS3Client(settings).createBucket({Bucket: settings.bucket});
      return;
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await sleep(200);
    }
  }
}

/** Starts SeaweedFS on loopback, with one empty bucket that requires credentials. */
export async function startS3Server(): Promise<S3Server> {
  if (!isS3ServerInstalled()) {
    throw new Error(S3_SERVER_MISSING_MESSAGE);
  }
  const directory = await mkdtemp(join(tmpdir(), 'ringtally-s3-'));
  const ports = await findFreePorts(PORT_FLAGS.length);
  const settings = {
    endpoint: `http://${HOST}:${ports[0]}`,
    region: 'us-east-1',
    bucket: 'clips',
    accessKeyId: 'test-access-key',
    secretAccessKey: 'test-secret-key',
  };
  const credentials = [{accessKey: settings.accessKeyId, secretKey: settings.secretAccessKey}];
  const identities = [{name: 'test', credentials, actions: ['Admin']}];
  await writeFile(join(directory, 's3.json'), JSON.stringify({identities}));
  const child = spawn(
    'weed',
    [
      'server',
      '-s3',
      `-dir=${directory}`,
      `-ip=${HOST}`,
      `-ip.bind=${HOST}`,
      `-s3.config=${join(directory, 's3.json')}`,
      `-s3.localSocket=${join(directory, 's3.sock')}`,
      `-filer.localSocket=${join(directory, 'filer.sock')}`,
      '-s3.port.iceberg=0',
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=256',
      '-volume.max=32',
      ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
    ],
    {cwd: directory, stdio: 'ignore'},
  );
  const exited = once(child, 'exit');
  async function stop(): Promise<void> {
    child.kill('SIGKILL');
    await exited;
    await rm(directory, {recursive: true});
  }
  await createBucketWhenReady(settings).catch(async (error: unknown) => {
    await stop();
    throw error;
  });
  return {settings, stop};
}
