import type {User} from '../users/store.ts';
import type {NotificationKind} from './store.ts';

const TOGGLES_BY_KIND = {
  ring_closed: 'notifyRingClose',
  athlete_placed: 'notifyPlacement',
  link_requested: 'notifyLinks',
} as const;

export function isKindEnabled(user: User, kind: NotificationKind): boolean {
  return user[TOGGLES_BY_KIND[kind]];
}
