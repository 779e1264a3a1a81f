import type {Routes} from '../../http/api.ts';
import type {Services} from '../../services.ts';

export function createAuthRoutes({
  auth,
}: Services): Routes<'requestCode' | 'verifyCode' | 'signOut'> {
  return {
    requestCode: ({body, request}) => auth.requestCode(body.email, request.ip ?? ''),
    verifyCode: ({body, request}) => auth.verifyCode(body.email, body.code, request.ip ?? ''),
    signOut: ({session}) => auth.signOut(session),
  };
}
