import type {Stores} from '../../database/stores.ts';
import type {Schemas} from '../../http/api.ts';
import type {Link} from './store.ts';

/**
 * Returns the function that shows one of `links` to `viewerId`. Until a link is accepted, only the
 * owner sees its athlete, and the sender learns nothing about the recipient's account.
 */
export async function createLinkPresenter(
  stores: Stores,
  links: Link[],
  viewerId: string,
): Promise<(link: Link) => Schemas['Link']> {
  const acceptedLinks = links.filter(({status}) => status === 'accepted');
  const athletes = await stores.athletes.listByIds(links.flatMap(link => link.athleteId ?? []));
  const requesters = await stores.users.listByIds(links.map(link => link.requesterId));
  const recipients = await stores.users.listByEmails(
    acceptedLinks.map(link => link.recipientEmail),
  );

  return ({id, kind, status, relationship, requesterId, recipientEmail, athleteId, createdAt}) => {
    const isSender = requesterId === viewerId;
    const isOwner = isSender === (kind === 'invitation');
    const isAccepted = status === 'accepted';
    const athlete = isOwner || isAccepted ? athletes.find(row => row.id === athleteId) : undefined;
    const requester = requesters.find(user => user.id === requesterId);
    const recipient = isAccepted
      ? recipients.find(user => user.email === recipientEmail)
      : undefined;
    return {
      id,
      kind,
      status,
      relationship,
      requesterId,
      recipientEmail,
      isSender,
      isOwner,
      otherParty: isSender
        ? {email: recipientEmail, displayName: recipient?.displayName ?? ''}
        : {email: requester?.email ?? '', displayName: requester?.displayName ?? ''},
      athleteId: athlete?.id ?? null,
      athleteName: athlete?.name ?? null,
      createdAt,
    };
  };
}

export async function presentLink(
  stores: Stores,
  link: Link,
  viewerId: string,
): Promise<Schemas['Link']> {
  const presentToViewer = await createLinkPresenter(stores, [link], viewerId);
  return presentToViewer(link);
}
