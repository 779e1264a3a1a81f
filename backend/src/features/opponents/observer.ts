import type {AthleteObserver} from '../athletes/observer.ts';
import type {RingObserver} from '../rings/observer.ts';
import {publishOpponentsUpdated} from './signals.ts';

/** Only signals: opponents are saved by the request that follows, outside the ring's lock. */
export const OPPONENT_OBSERVER: RingObserver & AthleteObserver = {
  async onEvents(stores, {ring}, events) {
    if (events.some(({type}) => type === 'ring.closed')) {
      const marks = await stores.marks.listByRing(ring.id);
      const userIds = marks.map(({userId}) => userId);
      await publishOpponentsUpdated(stores, userIds);
    }
  },
  onMarkSet: (stores, _state, {userId}) => publishOpponentsUpdated(stores, [userId]),
  onMarkRemoved: (stores, _state, {userId}) => publishOpponentsUpdated(stores, [userId]),
  onAthleteDeleting: (stores, {ownerId}) => publishOpponentsUpdated(stores, [ownerId]),
};
