import {EVENT_TYPES, type EventType, type Ring} from '@domain';

export type RingIdsByEventType = Partial<Record<EventType, string>>;

/** The order in which a group usually does the traditional events. */
const USUAL_EVENT_ORDER: EventType[] = [
  'forms_traditional',
  'weapons_traditional',
  'combat_weapons',
  'point_sparring',
];

/** The rings of `ring`'s group that `knownRings` contain or link to, `ring` included. */
export function getGroupRingIds(ring: Ring, knownRings: Ring[]): RingIdsByEventType {
  return Object.fromEntries(
    [...knownRings, ring]
      .filter(({firstRingId}) => firstRingId === ring.firstRingId)
      .flatMap(groupRing => [...groupRing.nextRings, groupRing])
      .map(({eventType, id}) => [eventType, id]),
  );
}

/** The event that most likely follows `ring`, among those that the group has not started. */
export function suggestEventType(ring: Ring, groupRingIds: RingIdsByEventType): EventType {
  const order = USUAL_EVENT_ORDER.includes(ring.eventType) ? USUAL_EVENT_ORDER : EVENT_TYPES;
  const candidates = [...order.slice(order.indexOf(ring.eventType) + 1), ...EVENT_TYPES];
  return (
    candidates.find(eventType => !(eventType in groupRingIds)) ??
    candidates.find(eventType => eventType !== ring.eventType) ??
    ring.eventType
  );
}
