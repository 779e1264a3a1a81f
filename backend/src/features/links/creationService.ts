import {randomUUID} from 'node:crypto';
import type {RateLimiterAbstract} from 'rate-limiter-flexible';
import type {Stores} from '../../database/stores.ts';
import type {Dependencies} from '../../dependencies.ts';
import {hashText} from '../../hashing.ts';
import type {RequestBody, Schemas} from '../../http/api.ts';
import {Problem} from '../../problem.ts';
import {consumeRateLimit} from '../../rateLimits.ts';
import {requireEditableAthlete} from '../athletes/access.ts';
import type {AthleteObserver} from '../athletes/observer.ts';
import {parseEmail} from '../auth/service.ts';
import {lockUser} from '../users/service.ts';
import type {User} from '../users/store.ts';
import {publishLinksUpdated} from './changes.ts';
import {presentLink} from './presentation.ts';
import type {Link} from './store.ts';

/** High enough for an instructor to invite the parents of a class in one sitting. */
export const LINK_CREATION_LIMIT = {keyPrefix: 'link', points: 60, duration: 24 * 3600};

/** Returns the link that a new one from `sender` to `email` would duplicate. */
async function findEarlierLink(
  stores: Stores,
  sender: User,
  email: string,
  athleteId: string | null,
): Promise<Link | undefined> {
  const links = await stores.links.listByParty(sender.id, sender.email);
  const recipient = await stores.users.findByEmail(email);
  // A request has no athlete until it is accepted, so an accepted one never matches a new request.
  return links.find(
    link =>
      link.athleteId === athleteId &&
      (link.recipientEmail === email || (recipient && link.linkedUserId === recipient.id)),
  );
}

export class LinkCreationService {
  private readonly limiter: RateLimiterAbstract;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly observers: AthleteObserver[],
  ) {
    this.limiter = dependencies.database.createRateLimiter(LINK_CREATION_LIMIT);
  }

  async createLink(userId: string, body: RequestBody<'createLink'>): Promise<Schemas['Link']> {
    const {relationship, athleteId = null} = body;
    const email = parseEmail(body.email);
    await consumeRateLimit(this.limiter, hashText(userId));
    return this.dependencies.database.transact(async stores => {
      const sender = await lockUser(stores, userId);
      const now = this.dependencies.getNow();
      if (email === sender.email) {
        throw new Problem(422, 'own_email', "email is the caller's own address.");
      }
      if (athleteId !== null) {
        await requireEditableAthlete(stores, athleteId, sender, now);
        await stores.athletes.lock([athleteId]);
      }
      const earlierLink = await findEarlierLink(stores, sender, email, athleteId);
      if (earlierLink && earlierLink.status !== 'declined') {
        return presentLink(stores, earlierLink, userId);
      }
      if (earlierLink) {
        await stores.links.delete([earlierLink.id]);
      }
      const link: Link = {
        id: randomUUID(),
        kind: athleteId === null ? 'request' : 'invitation',
        athleteId,
        requesterId: userId,
        recipientEmail: email,
        linkedUserId: null,
        relationship,
        status: 'pending',
        createdAt: now.toISOString(),
      };
      await stores.links.insert(link);
      for (const observer of this.observers) {
        await observer.onLinkRequested?.(stores, link);
      }
      await publishLinksUpdated(stores, [link]);
      return presentLink(stores, link, userId);
    });
  }
}
