import type {Stores} from '../../database/stores.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {RequestBody, ResponseBody, Schemas} from '../../http/api.ts';
import {Problem} from '../../problem.ts';
import {requireEditableAthlete} from '../athletes/access.ts';
import {createUpdateSignals} from '../athletes/signals.ts';
import {lockUser} from '../users/service.ts';
import type {User} from '../users/store.ts';
import {deleteLinks, publishLinksUpdated} from './changes.ts';
import {createLinkPresenter, presentLink} from './presentation.ts';
import type {AcceptedLink, Link} from './store.ts';

function createLinkNotFoundProblem(): Problem {
  return new Problem(
    404,
    'link_not_found',
    'The link does not exist or is not visible to the caller.',
  );
}

function createNotPendingProblem({status}: Link): Problem {
  return new Problem(409, 'link_not_pending', `The link has status ${status}.`);
}

function requireReceivedLink(link: Link | undefined, user: User): Link {
  if (link?.recipientEmail !== user.email) {
    throw createLinkNotFoundProblem();
  }
  return link;
}

/** Keeps one link per athlete and person when both sides have sent one. */
async function deleteDuplicates(stores: Stores, link: AcceptedLink): Promise<void> {
  const linkedUser = await stores.users.find(link.linkedUserId);
  const duplicates = (await stores.links.listByAthlete(link.athleteId)).filter(
    other =>
      other.id !== link.id &&
      (other.linkedUserId === link.linkedUserId || other.recipientEmail === linkedUser?.email),
  );
  await stores.links.delete(duplicates.map(({id}) => id));
}

export class LinkService {
  constructor(private readonly dependencies: Dependencies) {}

  async listLinks(userId: string): Promise<ResponseBody<'listLinks'>> {
    const {stores} = this.dependencies.database;
    const user = await stores.users.find(userId);
    const links = (user ? await stores.links.listByParty(userId, user.email) : []).filter(
      link => link.requesterId === userId || link.status !== 'declined',
    );
    const presentToUser = await createLinkPresenter(stores, links, userId);
    return {links: links.map(presentToUser)};
  }

  acceptLink(
    userId: string,
    linkId: string,
    body: RequestBody<'acceptLink'>,
  ): Promise<Schemas['Link']> {
    return this.dependencies.database.transact(async stores => {
      const user = await lockUser(stores, userId);
      const unlockedLink = requireReceivedLink(await stores.links.find(linkId), user);
      const isRequest = unlockedLink.kind === 'request';
      const athleteId = isRequest ? body.athleteId : unlockedLink.athleteId;
      if (!athleteId) {
        throw new Problem(422, 'athlete_required', 'Accepting a request requires athleteId.');
      }
      if (isRequest) {
        await requireEditableAthlete(stores, athleteId, user, this.dependencies.getNow());
      }
      await stores.athletes.lock([athleteId]);
      const link = requireReceivedLink(await stores.links.lock(linkId), user);
      if (link.status === 'accepted' && link.athleteId === athleteId) {
        return presentLink(stores, link, userId);
      }
      if (link.status !== 'pending') {
        throw createNotPendingProblem(link);
      }
      const linkedUserId = isRequest ? link.requesterId : userId;
      const acceptedLink: AcceptedLink = {...link, status: 'accepted', athleteId, linkedUserId};
      await deleteDuplicates(stores, acceptedLink);
      await stores.links.update(linkId, acceptedLink);
      await publishLinksUpdated(stores, [acceptedLink]);
      await stores.signals.publish(...createUpdateSignals([linkedUserId], 'athletes'));
      return presentLink(stores, acceptedLink, userId);
    });
  }

  declineLink(userId: string, linkId: string): Promise<void> {
    return this.dependencies.database.transact(async stores => {
      const user = await lockUser(stores, userId);
      const link = requireReceivedLink(await stores.links.lock(linkId), user);
      if (link.status === 'accepted') {
        throw createNotPendingProblem(link);
      }
      await stores.links.update(linkId, {status: 'declined'});
      await publishLinksUpdated(stores, [link]);
    });
  }

  removeLink(userId: string, linkId: string): Promise<void> {
    return this.dependencies.database.transact(async stores => {
      const user = await lockUser(stores, userId);
      const link = await stores.links.lock(linkId);
      if (!link || (link.requesterId !== userId && link.recipientEmail !== user.email)) {
        throw createLinkNotFoundProblem();
      }
      await deleteLinks(stores, [link]);
    });
  }
}
