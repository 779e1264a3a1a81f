import {isPlaceholderName, summarizeRing, type RingSummary, type Tournament} from '@domain';
import type {RingView} from 'data/redux/slices/rings';

export interface ListedRing extends RingSummary {
  /** Present when the ring's state is on this phone. */
  view?: RingView;
}

function countNamedLeaders({leaders}: RingSummary): number {
  return leaders.filter(({name}) => !isPlaceholderName(name)).length;
}

/** A closed ring is not subscribed to, and its placeholders can still be named. */
function isOutdated(local: RingSummary, server: RingSummary): boolean {
  return (
    !isOpenRing(server) &&
    (isOpenRing(local) || countNamedLeaders(local) < countNamedLeaders(server))
  );
}

/**
 * Returns the rings of both sources, newest first. A view holds pending commands and live events,
 * so it replaces the server's summary, unless it has missed the close or a later name.
 */
export function mergeRingLists(serverRings: RingSummary[], views: RingView[]): ListedRing[] {
  const ringsById = new Map<string, ListedRing>(serverRings.map(item => [item.ring.id, item]));
  for (const view of views) {
    const local = summarizeRing(view, view.role);
    const server = ringsById.get(view.ring.id);
    if (!server || !isOutdated(local, server)) {
      ringsById.set(view.ring.id, {...local, view});
    }
  }
  return [...ringsById.values()].sort(
    (left, right) => Date.parse(right.ring.createdAt) - Date.parse(left.ring.createdAt),
  );
}

export function isOpenRing({ring}: RingSummary): boolean {
  return ring.status === 'open';
}

/** Open rings first; otherwise the order is kept. */
export function sortOpenFirst(rings: ListedRing[]): ListedRing[] {
  return [...rings.filter(isOpenRing), ...rings.filter(item => !isOpenRing(item))];
}

/** The distinct tournaments of `rings`, in order of first appearance. */
export function listTournaments(rings: RingSummary[]): Tournament[] {
  return [...new Map(rings.map(({ring}) => [ring.tournamentId, ring.tournament])).values()];
}
