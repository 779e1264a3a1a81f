import {useState} from 'react';
import {canScoreAnotherRing} from '@domain';
import {useRingList} from 'data/hooks/useRingList';
import {useAppSelector} from 'data/redux/hooks';
import {selectPlanStatus} from 'data/redux/selectors';
import {canScore} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {formatEventType} from 'i18n/format';
import {useAppNavigation} from 'navigation/useAppNavigation';

interface ScoringChoices {
  /** Starts scoring the new ring, which switches a user who is at the limit. */
  onScore: () => void;
  /** Without it, Watch only is not offered. */
  onWatch?: () => void;
}

export interface ScoringLimitPrompt {
  scoredRingName: string;
  onSwitch: () => void;
  onWatch?: () => void;
  onUpgrade: () => void;
  onClose: () => void;
}

interface ScoringLimit {
  scoredRingIds: string[];
  /** Calls `onScore` at once when the plan allows another ring, and otherwise opens the prompt. */
  requestScoring: (choices: ScoringChoices) => void;
  /** For when the server has answered `scoring_limit`. */
  openPrompt: (choices: ScoringChoices) => void;
  /** The props of `ScoringLimitSheet` while it is open. */
  prompt: ScoringLimitPrompt | undefined;
}

export function useScoringLimit(): ScoringLimit {
  const navigation = useAppNavigation();
  const planStatus = useAppSelector(selectPlanStatus);
  const scoredRings = useRingList().rings.filter(canScore);
  const [choices, setChoices] = useState<ScoringChoices>();

  const createChoiceHandler = (action?: () => void) => (): void => {
    setChoices(undefined);
    action?.();
  };
  return {
    scoredRingIds: scoredRings.map(({ring}) => ring.id),
    requestScoring: requested =>
      canScoreAnotherRing(planStatus, scoredRings.length)
        ? requested.onScore()
        : setChoices(requested),
    openPrompt: setChoices,
    prompt: choices && {
      // A group's rings share one label, so the event tells them apart.
      scoredRingName:
        scoredRings
          .map(({ring}) =>
            t('scoringLimit.ringName', {event: formatEventType(ring.eventType), label: ring.label}),
          )
          .join(', ') || t('scoringLimit.anotherRing'),
      onSwitch: createChoiceHandler(choices.onScore),
      onWatch: choices.onWatch && createChoiceHandler(choices.onWatch),
      onUpgrade: createChoiceHandler(() => navigation.navigate('Paywall', {reason: 'scoring'})),
      onClose: createChoiceHandler(),
    },
  };
}
