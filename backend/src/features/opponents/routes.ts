import type {Routes} from '../../http/api.ts';
import type {Services} from '../../services.ts';

type OpponentOperationId =
  | 'listOpponents'
  | 'getOpponent'
  | 'renameOpponent'
  | 'mergeOpponent'
  | 'deleteOpponent'
  | 'listRingOpponents';

export function createOpponentRoutes({opponents}: Services): Routes<OpponentOperationId> {
  return {
    listOpponents: ({session}) => opponents.listOpponents(session.userId),
    getOpponent: ({session, params}) => opponents.getOpponent(session.userId, params.opponentId),
    renameOpponent: ({session, params, body}) =>
      opponents.renameOpponent(session.userId, params.opponentId, body.name),
    mergeOpponent: ({session, params, body}) =>
      opponents.mergeOpponent(session.userId, params.opponentId, body.duplicateId),
    deleteOpponent: ({session, params}) =>
      opponents.deleteOpponent(session.userId, params.opponentId),
    listRingOpponents: ({session, params}) =>
      opponents.listRingOpponents(session.userId, params.ringId),
  };
}
