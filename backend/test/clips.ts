import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {request, type ClientRequest, type IncomingMessage} from 'node:http';
import {join} from 'node:path';
import {json} from 'node:stream/consumers';
import type supertest from 'supertest';
import {getFileKey} from '../src/features/clips/files.ts';
import type {Schemas} from '../src/http/api.ts';
import type {ApiClient} from './apiClient.ts';
import {createAthlete, markAthlete} from './athletes.ts';
import {createRing, type TestRing} from './rings.ts';
import type {TestServer, TestUser} from './testServer.ts';

export interface ClipOwner {
  user: TestUser;
  athleteId: string;
  ring: TestRing;
}

export interface UploadOptions {
  id?: string;
  video?: Buffer;
  thumbnail?: Buffer;
  /** Defaults to the owner. */
  caller?: ApiClient;
}

export function readFixture(fileName: string): Buffer {
  return readFileSync(new URL(`fixtures/clips/${fileName}`, import.meta.url));
}

export async function createClipOwner(server: TestServer): Promise<ClipOwner> {
  return prepareClipOwner(await server.createUser({plan: 'premium'}));
}

/** Gives `user` an athlete who is marked in an open ring. */
export async function prepareClipOwner(user: TestUser): Promise<ClipOwner> {
  const ring = await createRing(user);
  const athleteId = await createAthlete(user);
  await markAthlete(user, ring, 'Ava', athleteId).expect(204);
  return {user, athleteId, ring};
}

export function getUploadPath({athleteId, ring}: ClipOwner, id: string = randomUUID()): string {
  return `/clips?id=${id}&athleteId=${athleteId}&ringId=${ring.id}`;
}

export function uploadClip(
  owner: ClipOwner,
  {id, video = readFixture('h264.mp4'), thumbnail, caller = owner.user}: UploadOptions = {},
): supertest.Test {
  const upload = caller.post(getUploadPath(owner, id)).attach('video', video, 'clip.mp4');
  return thumbnail ? upload.attach('thumbnail', thumbnail, 'thumbnail.jpg') : upload;
}

export async function createClip(
  owner: ClipOwner,
  options?: UploadOptions,
): Promise<Schemas['Clip']> {
  return (await uploadClip(owner, options).expect(200)).body as Schemas['Clip'];
}

/** Reads the clip's file from the `directory` of a disk storage. */
export async function readStoredVideo(
  {knex}: TestServer,
  directory: string,
  clipId: string,
): Promise<Buffer> {
  const {storageId} = await knex('clips').where({id: clipId}).first<{storageId: string}>();
  return readFileSync(join(directory, getFileKey(storageId, 'video')));
}

function formatPartHeader(name: string): string {
  return `--boundary\r\nContent-Disposition: form-data; name="${name}"; filename="${name}"\r\n\r\n`;
}

/** Sends a thumbnail, which the storage gets at once, and the start of the video part. */
export function startUpload(
  serverUrl: string,
  owner: ClipOwner,
  {contentLength}: {contentLength?: number} = {},
): ClientRequest {
  const upload = request(serverUrl + getUploadPath(owner), {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${owner.user.token}`,
      'Content-Type': 'multipart/form-data; boundary=boundary',
      ...(contentLength && {'Content-Length': contentLength}),
    },
  });
  // Tests drop this connection on purpose.
  upload.on('error', () => undefined);
  upload.write(formatPartHeader('thumbnail'));
  upload.write(readFixture('thumbnail.jpg'));
  upload.write(`\r\n${formatPartHeader('video')}`);
  return upload;
}

export function finishUpload(upload: ClientRequest): void {
  upload.end('\r\n--boundary--\r\n');
}

export async function readProblem(upload: ClientRequest): Promise<Schemas['Problem']> {
  const [response] = (await once(upload, 'response')) as [IncomingMessage];
  return (await json(response)) as Schemas['Problem'];
}

/** Skips the delay of scheduled and failed deletion jobs. */
export async function runFileDeletionJobsNow({knex}: TestServer): Promise<void> {
  await knex.raw(`
    select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
    from graphile_worker.jobs where task_identifier = 'deleteUnusedClipFiles'`);
}
