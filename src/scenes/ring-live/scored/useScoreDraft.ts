import {useCallback, useMemo} from 'react';
import {useAppDispatch, useAppStore} from 'data/redux/hooks';
import {
  scoreDraftChanged,
  scoreDraftCleared,
  selectScoreDraft,
} from 'data/redux/slices/scoreDrafts';
import {restoreKeypadState, type KeypadState} from '../keypad/keypadState';

interface ScoreDraftAccess {
  /** The draft as it was when `targetKey` last changed. */
  initialDraft: KeypadState | undefined;
  storeDraft: (state: KeypadState) => void;
  clearDraft: () => void;
}

/** Does not subscribe to the draft, so that a key press renders only the keypad. */
export function useScoreDraft(ringId: string, targetKey: string): ScoreDraftAccess {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  return {
    initialDraft: useMemo(() => {
      const draft = selectScoreDraft(store.getState(), {ringId, targetKey});
      return draft && restoreKeypadState(draft);
    }, [store, ringId, targetKey]),
    storeDraft: useCallback(
      ({texts, activeIndex}) =>
        void dispatch(scoreDraftChanged({ringId, targetKey, texts, activeIndex})),
      [dispatch, ringId, targetKey],
    ),
    clearDraft: () => dispatch(scoreDraftCleared({ringId, targetKey})),
  };
}
