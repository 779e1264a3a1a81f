import {useCallback, useEffect, useReducer, useState} from 'react';
import {detectNotation, getRingNotation, sumScores, type RingState} from '@domain';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {preferencesChanged, type KeypadMode} from 'data/redux/slices/preferences';
import {useServices} from 'services';
import {
  applyKeypadInput,
  getScores,
  isValidText,
  type KeypadInput,
  type KeypadState,
} from './keypadState';

interface KeypadViewModel {
  state: KeypadState;
  mode: KeypadMode;
  scores: number[] | null;
  runningTotal: number;
  pressKey: (input: KeypadInput) => void;
  changeMode: (mode: KeypadMode) => void;
}

export function useKeypadViewModel(
  ringState: RingState,
  initialState: KeypadState,
  onChange?: (state: KeypadState) => void,
): KeypadViewModel {
  const dispatch = useAppDispatch();
  const {haptics} = useServices();
  const lastMode = useAppSelector(({preferences}) => preferences.keypadMode);
  // A practice ring suggests 9.x scores.
  const defaultNotation = ringState.ring.isPractice ? 'nine_point' : lastMode;
  const [mode, setMode] = useState(() =>
    lastMode === 'typed'
      ? lastMode
      : (getRingNotation(ringState) ??
        detectNotation(getScores(initialState) ?? []) ??
        defaultNotation),
  );
  const [state, applyInput] = useReducer(applyKeypadInput, initialState);
  const [openedState] = useState(initialState);

  useEffect(() => {
    if (state !== openedState) {
      onChange?.(state);
    }
  }, [state, openedState, onChange]);
  useEffect(() => {
    if (state.error) {
      haptics.signalError();
    }
  }, [state.error, haptics]);

  const pressKey = useCallback(
    (input: KeypadInput) => {
      haptics.confirmKey();
      applyInput(input);
    },
    [haptics],
  );

  const changeMode = useCallback(
    (keypadMode: KeypadMode) => {
      setMode(keypadMode);
      dispatch(preferencesChanged({keypadMode}));
    },
    [dispatch],
  );

  return {
    state,
    mode,
    scores: getScores(state),
    runningTotal: sumScores(state.texts.filter(isValidText).map(Number)),
    pressKey,
    changeMode,
  };
}
