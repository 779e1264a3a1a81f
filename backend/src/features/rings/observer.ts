import type {Stores} from '../../database/stores.ts';
import type {RingEvent, RingState} from '../../domain/index.ts';

/** Lets another feature write inside a ring's transaction, while the ring's row is locked. */
export interface RingObserver {
  /** Runs for every command, so it must return without a query unless `events` concern it. */
  onEvents?(stores: Stores, state: RingState, events: RingEvent[]): Promise<void>;
  /** Runs whenever a scorer starts a next event. Competitors of the two rings match by `originId`. */
  onNextEvent?(stores: Stores, sourceState: RingState, nextState: RingState): Promise<void>;
}
