import {hasDuplicates} from '../collections.ts';
import {MAX_COMPETITOR_COUNT} from '../limits.ts';
import {isPlaceholderName, isValidName, normalizeName} from '../names.ts';
import type {NewCompetitor, RingAction} from './commands.ts';
import type {Decision} from './events.ts';
import {createRefusal, type Refusal} from './refusals.ts';
import {hasResult} from './results.ts';
import type {Competitor, RingState} from './state.ts';

type CompetitorEdit = Extract<
  RingAction,
  {type: 'renameCompetitor' | 'moveCompetitor' | 'setWithdrawal' | 'removeCompetitor'}
>;

export function checkNewCompetitors(
  existing: readonly Competitor[],
  added: readonly NewCompetitor[],
): Refusal | null {
  if (existing.length + added.length > MAX_COMPETITOR_COUNT) {
    return createRefusal('too_many_competitors');
  }
  if (hasDuplicates([...existing, ...added].map(({id}) => id))) {
    return createRefusal('duplicate_id');
  }
  return added.every(({name}) => isValidName(name)) ? null : createRefusal('invalid_name');
}

export function createCompetitor(
  {id, originId, name, isWithdrawn}: NewCompetitor,
  order: number,
): Competitor {
  return {
    id,
    originId: originId ?? id,
    name: normalizeName(name),
    order,
    status: isWithdrawn ? 'withdrawn' : 'waiting',
  };
}

export function addCompetitors(
  {competitors}: RingState,
  added: readonly NewCompetitor[],
): Decision {
  return (
    checkNewCompetitors(competitors, added) ??
    added.map((competitor, index) => ({
      type: 'competitor.added',
      competitor: createCompetitor(competitor, competitors.length + index),
    }))
  );
}

export function editCompetitor(state: RingState, edit: CompetitorEdit): Decision {
  const {competitorId} = edit;
  const competitor = state.competitors.find(({id}) => id === competitorId);
  if (!competitor) {
    return createRefusal('competitor_not_found');
  }
  switch (edit.type) {
    case 'renameCompetitor':
      if (state.ring.status === 'closed' && !isPlaceholderName(competitor.name)) {
        return createRefusal('ring_closed');
      }
      return isValidName(edit.name)
        ? [{type: 'competitor.renamed', competitorId, name: normalizeName(edit.name)}]
        : createRefusal('invalid_name');
    case 'moveCompetitor':
      return [
        {
          type: 'competitor.moved',
          competitorId,
          order: Math.min(edit.order, state.competitors.length - 1),
        },
      ];
    case 'setWithdrawal':
      // A competitor who has fought loses the next bout by withdrawal instead, and keeps a placement.
      if (edit.isWithdrawn && state.ring.format === 'bracket' && hasResult(state, competitorId)) {
        return createRefusal('competitor_has_result');
      }
      return [{type: 'competitor.withdrawal_changed', competitorId, isWithdrawn: edit.isWithdrawn}];
    case 'removeCompetitor':
      return hasResult(state, competitorId)
        ? createRefusal('competitor_has_result')
        : [{type: 'competitor.removed', competitorId}];
  }
}
