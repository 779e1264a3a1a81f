import type {Stores} from '../../database/stores.ts';
import type {RingState} from '../../domain/index.ts';
import type {Link} from '../links/store.ts';
import type {AthleteMark} from './markStore.ts';
import type {Athlete} from './store.ts';

/** Lets another feature write inside the transactions of athletes, marks and links. */
export interface AthleteObserver {
  /** Runs before the row is deleted, while the rows that refer to it can still be read. */
  onAthleteDeleting?(stores: Stores, athlete: Athlete): Promise<void>;
  /** Runs when a user sets a new mark. Marks that Next event copies are not reported. */
  onMarkSet?(stores: Stores, state: RingState, mark: AthleteMark): Promise<void>;
  /** Runs after a mark is removed or replaced, or its competitor is removed from the ring. */
  onMarkRemoved?(stores: Stores, state: RingState, mark: AthleteMark): Promise<void>;
  /** Runs for a new pending link. Its `recipientEmail` may have no account. */
  onLinkRequested?(stores: Stores, link: Link): Promise<void>;
}
