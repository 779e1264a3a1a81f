import {applyRingEvent, type RingEvent, type RingState} from '@domain';
import {eventsApplied} from './slices/rings';
import type {AppThunk} from './store';

/** Applies the events that are new. Returns false, and applies none, when earlier ones are missing. */
export function receiveRingEvents(ringId: string, events: RingEvent[]): AppThunk<boolean> {
  return (dispatch, getState) => {
    const view = getState().rings.confirmed[ringId];
    if (!view) {
      return false;
    }
    const newEvents = events.filter(event => event.sequenceNumber > view.sequenceNumber);
    if (
      !newEvents.every((event, index) => event.sequenceNumber === view.sequenceNumber + index + 1)
    ) {
      return false;
    }
    if (newEvents.length > 0) {
      const state = newEvents.reduce<RingState>(applyRingEvent, view);
      dispatch(
        eventsApplied({
          view: {...state, role: view.role},
          appliedCommandIds: newEvents.map(event => event.commandId),
        }),
      );
    }
    return true;
  };
}
