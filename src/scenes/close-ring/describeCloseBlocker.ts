import {findCloseBlocker, getOpenConflicts, type RingState} from '@domain';
import {t} from 'i18n';

/** Returns why the ring cannot close, in the user's words, or null when it can. */
export function describeCloseBlocker(state: RingState): string | null {
  const blocker = findCloseBlocker(state);
  if (blocker === 'competitors_waiting') {
    const waitingCompetitors = state.competitors.filter(({status}) => status === 'waiting');
    return t('closing.blockers.competitors_waiting', {
      count: waitingCompetitors.length,
      name: waitingCompetitors[0]?.name ?? '',
    });
  }
  if (blocker === 'conflict_open') {
    return t('closing.blockers.conflict_open', {count: getOpenConflicts(state).length});
  }
  return blocker && t(`closing.blockers.${blocker}`);
}
