import type {Routes} from '../../http/api.ts';
import type {Services} from '../../services.ts';

export function createAuthRoutes({
  auth,
}: Services): Routes<'requestCode' | 'verifyCode' | 'signOut'> {
  return {
    requestCode: ({body}) => auth.requestCode(body.email),
    verifyCode: ({body}) => auth.verifyCode(body.email, body.code),
    signOut: ({session}) => auth.signOut(session),
  };
}
