import type {Routes} from '../../http/api.ts';
import type {Services} from '../../services.ts';

export function createNoteRoutes({notes}: Services): Routes<'saveNote' | 'deleteNote'> {
  return {
    saveNote: ({session, params, body}) => notes.saveNote(session.userId, params.noteId, body),
    deleteNote: ({session, params}) => notes.deleteNote(session.userId, params.noteId),
  };
}
