import type {InternalAxiosRequestConfig} from 'axios';
import {v4 as generateUuid} from 'uuid';
import type {Clip} from 'data/api/clips';
import {TEST_USER, type FakePhone} from './fakeServices';
import {createProblem, type FakeResponse} from './fakeHttp';

export function createClip(fields: Partial<Clip> = {}): Clip {
  const id = fields.id ?? generateUuid();
  return {
    id,
    athleteId: generateUuid(),
    ringId: generateUuid(),
    ownerId: TEST_USER.id,
    contentType: 'video/mp4',
    durationSec: 62,
    width: 720,
    height: 1280,
    sizeBytes: 12_000_000,
    createdAt: '2026-10-03T15:00:00.000Z',
    videoUrl: `/clips/${id}/video?signature=first`,
    thumbnailUrl: null,
    urlsExpireAt: '2026-10-03T15:30:00.000Z',
    ...fields,
  };
}

/** `pending` never answers. `responseLost` stores the clip and fails the request. */
type UploadBehavior = 'accept' | 'pending' | 'responseLost' | FakeResponse;

/** Answers `POST /clips` and `GET /clips/{id}` for any id. */
export class FakeClipServer {
  readonly clips: Clip[] = [];
  readonly uploadRequests: InternalAxiosRequestConfig[] = [];
  uploadBehavior: UploadBehavior = 'accept';

  constructor({server}: FakePhone) {
    server.http.interceptors.request.use(config => {
      const clipId = /^\/clips\/([\w-]+)$/.exec(config.url ?? '')?.[1];
      if (clipId !== undefined) {
        const clip = this.clips.find(({id}) => id === clipId);
        server.on(`GET ${config.url}`, clip ? {body: clip} : createProblem(404, 'clip_not_found'));
      } else if (config.url === '/clips') {
        this.uploadRequests.push({...config});
        server.on('POST /clips', () => this.handleUpload(createClip(config.params)));
      }
      return config;
    });
  }

  private handleUpload(clip: Clip): FakeResponse | Promise<FakeResponse> {
    switch (this.uploadBehavior) {
      case 'pending':
        return new Promise(() => undefined);
      case 'accept':
      case 'responseLost':
        this.clips.push(clip);
        return this.uploadBehavior === 'accept' ? {body: clip} : 'network';
      default:
        return this.uploadBehavior;
    }
  }
}
