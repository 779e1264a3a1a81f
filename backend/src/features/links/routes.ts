import type {Routes} from '../../http/api.ts';
import type {Services} from '../../services.ts';

type LinkOperationId = 'listLinks' | 'createLink' | 'acceptLink' | 'declineLink' | 'removeLink';

export function createLinkRoutes({links, linkCreation}: Services): Routes<LinkOperationId> {
  return {
    listLinks: ({session}) => links.listLinks(session.userId),
    createLink: ({session, body}) => linkCreation.createLink(session.userId, body),
    acceptLink: ({session, params, body}) => links.acceptLink(session.userId, params.linkId, body),
    declineLink: ({session, params}) => links.declineLink(session.userId, params.linkId),
    removeLink: ({session, params}) => links.removeLink(session.userId, params.linkId),
  };
}
