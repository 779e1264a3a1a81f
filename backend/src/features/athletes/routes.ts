import type {Routes} from '../../http/api.ts';
import type {Services} from '../../services.ts';

type AthleteOperationId =
  | 'listAthletes'
  | 'createAthlete'
  | 'updateAthlete'
  | 'deleteAthlete'
  | 'listRingMarks'
  | 'setAthleteMark'
  | 'removeAthleteMark';

export function createAthleteRoutes({
  athletes,
  marks,
  roster,
}: Services): Routes<AthleteOperationId> {
  return {
    listAthletes: ({session}) => roster.listAthletes(session.userId),
    createAthlete: ({session, body}) => athletes.createAthlete(session.userId, body),
    updateAthlete: ({session, params, body}) =>
      athletes.updateAthlete(session.userId, params.athleteId, body),
    deleteAthlete: ({session, params}) => athletes.deleteAthlete(session.userId, params.athleteId),
    listRingMarks: ({session, params}) => roster.listRingMarks(session.userId, params.ringId),
    setAthleteMark: ({session, params, body}) =>
      marks.setAthleteMark({...params, ...body, userId: session.userId}),
    removeAthleteMark: ({session, params}) =>
      marks.removeAthleteMark({...params, userId: session.userId}),
  };
}
