import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import {
  createPlaceholderName,
  hasResult,
  isPlaceholderName,
  isValidName,
  MAX_COMPETITOR_COUNT,
  parseNameList,
  type Competitor,
} from '@domain';
import {useToast} from 'components/Toast';
import {useSubmitRingAction} from 'data/hooks/useRing';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';

interface PlannedName {
  name: string;
  /** The unnamed competitor who gets this name. Without one, the name is a new competitor. */
  placeholder: Competitor | undefined;
}

interface AddCompetitorsViewModel {
  text: string;
  plannedNames: PlannedName[];
  errorMessage: string | undefined;
  hasPlaceholders: boolean;
  fillsPlaceholders: boolean;
  changeText: (text: string) => void;
  setFillsPlaceholders: (fillsPlaceholders: boolean) => void;
  addNames: () => void;
  addPlaceholder: () => void;
}

function findNameListError(
  plannedNames: PlannedName[],
  competitorCount: number,
): string | undefined {
  const excessCount =
    competitorCount +
    plannedNames.filter(({placeholder}) => !placeholder).length -
    MAX_COMPETITOR_COUNT;
  if (excessCount > 0) {
    return t('competitors.tooMany', {count: excessCount});
  }
  const invalidIndex = plannedNames.findIndex(({name}) => !isValidName(name));
  return invalidIndex >= 0 ? t('competitors.lineTooLong', {number: invalidIndex + 1}) : undefined;
}

function createUnusedPlaceholderName(competitors: Competitor[]): string {
  let number = competitors.length + 1;
  while (competitors.some(({name}) => name === createPlaceholderName(number))) {
    number += 1;
  }
  return createPlaceholderName(number);
}

export function useAddCompetitorsViewModel(
  view: RingView,
  onDirtyChange: (isDirty: boolean) => void,
  onDone: () => void,
): AddCompetitorsViewModel {
  const submitAction = useSubmitRingAction(view.ring.id);
  const showToast = useToast();
  const [text, setText] = useState('');
  const [fillChoice, setFillChoice] = useState<boolean>();

  const names = parseNameList(text);
  // A scored placeholder is a particular person, whom a pasted list may not start with.
  const placeholders = view.competitors.filter(
    ({id, name, status}) =>
      isPlaceholderName(name) && status !== 'withdrawn' && !hasResult(view, id),
  );
  // A list usually names the group; a single name is usually a late arrival.
  const fillsPlaceholders = fillChoice ?? names.length > 1;
  const plannedNames = names.map((name, index) => ({
    name,
    placeholder: fillsPlaceholders ? placeholders[index] : undefined,
  }));

  function submitNames(submittedNames: PlannedName[]): void {
    const competitors = submittedNames
      .filter(({placeholder}) => !placeholder)
      .map(({name}) => ({id: generateUuid(), name}));
    const isApplied =
      (competitors.length === 0 || submitAction({type: 'addCompetitors', competitors})) &&
      submittedNames.every(
        ({name, placeholder}) =>
          !placeholder ||
          submitAction({type: 'renameCompetitor', competitorId: placeholder.id, name}),
      );
    if (isApplied) {
      showToast({message: t('competitors.added', {count: submittedNames.length})});
      onDone();
    }
  }

  return {
    text,
    plannedNames,
    errorMessage: findNameListError(plannedNames, view.competitors.length),
    hasPlaceholders: placeholders.length > 0,
    fillsPlaceholders,
    changeText(newText) {
      setText(newText);
      onDirtyChange(newText.trim() !== '');
    },
    setFillsPlaceholders: setFillChoice,
    addNames: () => submitNames(plannedNames),
    addPlaceholder: () =>
      submitNames([{name: createUnusedPlaceholderName(view.competitors), placeholder: undefined}]),
  };
}
