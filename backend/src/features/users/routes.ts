import type {Routes} from '../../http/api.ts';
import type {Services} from '../../services.ts';

export function createUserRoutes({users}: Services): Routes<'getUser' | 'updateUser'> {
  return {
    getUser: ({session}) => users.getUser(session.userId),
    updateUser: ({session, body}) => users.updateUser(session.userId, body),
  };
}
