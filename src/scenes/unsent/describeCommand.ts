import {LAST_MEDAL_PLACE, type RecordBoutAction} from '@domain';
import type {QueuedCommand} from 'data/redux/slices/queue';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {
  formatEventType,
  formatOrdinal,
  formatRingSubtitle,
  formatScores,
  joinDetails,
} from 'i18n/format';

export interface CommandDescription {
  title: string;
  /** What the user entered. */
  values?: string;
}

type GetName = (competitorId: string) => string;

function describeBout(bout: Omit<RecordBoutAction, 'type'>, getName: GetName): CommandDescription {
  const {decision, winnerId} = bout;
  return {
    title: t('unsent.actions.bout', {red: getName(bout.redId), blue: getName(bout.blueId)}),
    values: joinDetails(
      decision !== 'winner_only' &&
        t('unsent.actions.points', {red: bout.redPoints, blue: bout.bluePoints}),
      winnerId && t('unsent.actions.winner', {name: getName(winnerId)}),
      (decision === 'disqualification' || decision === 'withdrawal') &&
        t(`unsent.actions.${decision}`),
    ),
  };
}

/** The wording of every kind of queued action. `view` is missing when the ring is no longer on this phone. */
export function describeCommand(
  {action, competitorNames}: QueuedCommand,
  view: RingView | undefined,
): CommandDescription {
  const getName: GetName = competitorId =>
    competitorNames[competitorId] ??
    view?.competitors.find(({id}) => id === competitorId)?.name ??
    t('unsent.someone');
  const name = 'competitorId' in action ? getName(action.competitorId) : '';

  switch (action.type) {
    case 'createRing':
      return {title: t('unsent.actions.createRing'), values: formatRingSubtitle(action.draft)};
    case 'startNextEvent':
      return {
        title: t('unsent.actions.startNextEvent'),
        values: formatEventType(action.choice.eventType),
      };
    case 'setRole':
      return {title: t(`unsent.actions.${action.role}`)};
    case 'addCompetitors':
      return {
        title: t('unsent.actions.addCompetitors', {count: action.competitors.length}),
        values: action.competitors.map(competitor => competitor.name).join(', '),
      };
    case 'renameCompetitor':
      return {title: t('unsent.actions.renameCompetitor', {name}), values: action.name};
    case 'moveCompetitor':
      return {
        title: t('unsent.actions.moveCompetitor', {name}),
        values: t('unsent.actions.position', {ordinal: formatOrdinal(action.order + 1)}),
      };
    case 'setWithdrawal':
      return {title: t(`unsent.actions.${action.isWithdrawn ? 'withdraw' : 'reinstate'}`, {name})};
    case 'removeCompetitor':
      return {title: t('unsent.actions.removeCompetitor', {name})};
    case 'markAthlete':
      return {
        title: t(`unsent.actions.${action.athleteId === null ? 'unmarkAthlete' : 'markAthlete'}`, {
          name,
        }),
      };
    case 'saveNote':
      return {title: t('opponents.notes.unsentSave', {name}), values: action.text};
    case 'deleteNote':
      return {title: t('opponents.notes.unsentDelete', {name})};
    case 'addEntry':
      return {
        title: t(`unsent.actions.${action.round === 0 ? 'score' : 'tiebreakScore'}`, {name}),
        values: formatScores(action.judgeScores),
      };
    case 'addPick':
      return {title: t('unsent.actions.pick', {name})};
    case 'retractEntry': {
      const entry = view?.entries.find(({id}) => id === action.entryId);
      return {
        title: t('unsent.actions.retractEntry'),
        values: entry && joinDetails(getName(entry.competitorId), formatScores(entry.judgeScores)),
      };
    }
    case 'recordBout':
      return describeBout(action, getName);
    case 'retractBout': {
      const bout = view?.bouts.find(({id}) => id === action.boutId);
      return {
        title: t('unsent.actions.retractBout'),
        values: bout && describeBout(bout, getName).title,
      };
    }
    case 'resolveConflict': {
      const scores =
        action.judgeScores ?? view?.entries.find(({id}) => id === action.chosenId)?.judgeScores;
      return {
        title: t('unsent.actions.resolveConflict', {name}),
        values: scores && formatScores(scores),
      };
    }
    case 'closeRing':
      return {
        title: t('unsent.actions.closeRing'),
        values: action.expectedPlacements
          ?.filter(({place}) => place <= LAST_MEDAL_PLACE)
          .map(({place, competitorId}) =>
            t('unsent.actions.placement', {
              ordinal: formatOrdinal(place),
              name: getName(competitorId),
            }),
          )
          .join(', '),
      };
  }
}
