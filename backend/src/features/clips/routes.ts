import type {Handler, Routes} from '../../http/api.ts';
import type {Services} from '../../services.ts';
import {sendFile} from './fileResponse.ts';
import type {FileKind} from './files.ts';
import {createMultipartUpload} from './multipart.ts';

type FileOperationId = 'getClipVideo' | 'getClipThumbnail';

export function createClipRoutes({
  clips,
  clipUploads,
}: Services): Routes<
  FileOperationId | 'createClip' | 'listClips' | 'getClip' | 'getClipUsage' | 'deleteClip'
> {
  function createFileHandler(kind: FileKind): Handler<FileOperationId> {
    return async ({params: {clipId}, query, request, response}) => {
      const grant = {clipId, kind, viewerId: query.viewerId, expiresAt: Number(query.expiresAt)};
      await sendFile(request, response, await clips.getClipFile(grant, query.signature));
    };
  }

  return {
    createClip: ({session, query: {id, athleteId, ringId}, request, response}) =>
      clipUploads.createClip(
        {id, athleteId, ringId, ownerId: session.userId},
        createMultipartUpload(request, response),
      ),
    listClips: ({session, params}) => clips.listClips(session.userId, params.athleteId),
    getClip: ({session, params}) => clips.getClip(session.userId, params.clipId),
    getClipUsage: ({session}) => clips.getClipUsage(session.userId),
    getClipVideo: createFileHandler('video'),
    getClipThumbnail: createFileHandler('thumbnail'),
    deleteClip: ({session, params}) => clips.deleteClip(session.userId, params.clipId),
  };
}
