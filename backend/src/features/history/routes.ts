import type {Routes} from '../../http/api.ts';
import type {Services} from '../../services.ts';

export function createHistoryRoutes({history}: Services): Routes<'getHistory'> {
  return {
    getHistory: ({session, params, query}) =>
      history.getHistory(session.userId, params.athleteId, query),
  };
}
