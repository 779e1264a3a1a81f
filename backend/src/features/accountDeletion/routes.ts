import type {Routes} from '../../http/api.ts';
import type {Services} from '../../services.ts';

export function createAccountDeletionRoutes({accountDeletion}: Services): Routes<'deleteUser'> {
  return {deleteUser: ({session}) => accountDeletion.deleteUser(session.userId)};
}
