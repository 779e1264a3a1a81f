import {summarizeRing, type RingSummary, type Tournament} from '@domain';
import type {RingView} from 'data/redux/slices/rings';

export interface ListedRing extends RingSummary {
  /** Present when the ring's state is on this phone. */
  view?: RingView;
}

/**
 * Returns the rings of both sources, newest first. A view holds pending commands and live events,
 * so it replaces the server's summary, unless it has missed the close.
 */
export function mergeRingLists(serverRings: RingSummary[], views: RingView[]): ListedRing[] {
  const ringsById = new Map<string, ListedRing>(serverRings.map(item => [item.ring.id, item]));
  for (const view of views) {
    const hasMissedClose =
      view.ring.status === 'open' && ringsById.get(view.ring.id)?.ring.status === 'closed';
    if (!hasMissedClose) {
      ringsById.set(view.ring.id, {...summarizeRing(view, view.role), view});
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
