import type {Stores} from '../../database/stores.ts';
import {createUpdateSignals} from '../athletes/signals.ts';

/** The topic covers notes too. */
export function publishOpponentsUpdated(stores: Stores, userIds: string[]): Promise<void> {
  return stores.signals.publish(...createUpdateSignals(userIds, 'opponents'));
}
