export const EVENT_TYPES = [
  'forms_traditional',
  'forms_creative',
  'forms_xtreme',
  'weapons_traditional',
  'weapons_creative',
  'weapons_xtreme',
  'one_steps',
  'point_sparring',
  'combat_weapons',
] as const;

export type EventType = (typeof EVENT_TYPES)[number];

export const RING_FORMATS = ['scored', 'bracket'] as const;

export type RingFormat = (typeof RING_FORMATS)[number];

/** Only One-Steps can run in either format; `requestedFormat` is ignored for other events. */
export function getRingFormat(
  eventType: EventType,
  requestedFormat: RingFormat = 'scored',
): RingFormat {
  if (eventType === 'one_steps') {
    return requestedFormat;
  }
  return eventType === 'point_sparring' || eventType === 'combat_weapons' ? 'bracket' : 'scored';
}

/** The points at which a bout usually ends. Points are not capped at this value. */
export function getTargetPoints(eventType: EventType): number {
  return eventType === 'combat_weapons' ? 10 : 5;
}
