import type {Routes} from '../../http/api.ts';
import type {Services} from '../../services.ts';
import {getCommandOrigin} from './commandRoutes.ts';

type RingOperationId =
  | 'listRings'
  | 'createRing'
  | 'getRing'
  | 'deleteRing'
  | 'listAuthors'
  | 'startNextEvent'
  | 'joinRing'
  | 'setRole'
  | 'leaveRing';

export function createRingRoutes({
  rings,
  ringCreation,
  memberships,
}: Services): Routes<RingOperationId> {
  return {
    listRings: ({session, query}) => rings.listRings(session.userId, query.date),
    createRing: ({session, body}) => ringCreation.createRing(session.userId, body),
    getRing: ({session, params}) => rings.getRing(session.userId, params.ringId),
    deleteRing: ({session, params}) => rings.deleteRing(session.userId, params.ringId),
    listAuthors: ({session, params}) => rings.listAuthors(session.userId, params.ringId),
    startNextEvent: call => ringCreation.startNextEvent(getCommandOrigin(call), call.body),
    joinRing: ({session, body}) => memberships.joinRing(session.userId, body),
    setRole: ({session, params, body}) => memberships.setRole(session.userId, params.ringId, body),
    leaveRing: ({session, params}) => memberships.leaveRing(session.userId, params.ringId),
  };
}
