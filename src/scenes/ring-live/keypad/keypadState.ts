import {isValidScore} from '@domain';
import {formatScore} from 'i18n/format';

export interface KeypadState {
  /** One per judge, as typed: "", "9", "9." or "9.5". */
  texts: string[];
  /** Null once every judge has a score, so that an extra tap cannot overwrite one. */
  activeIndex: number | null;
  /** Whether the next character starts the active text afresh. */
  isReplacing: boolean;
  error: 'range' | 'missingPoint' | 'full' | null;
}

export type KeypadInput =
  | {type: 'character'; character: string}
  | {type: 'score'; score: number}
  | {type: 'backspace'}
  | {type: 'select'; index: number};

export function createKeypadState(judgeCount: number, scores: readonly number[] = []): KeypadState {
  const texts = scores.length > 0 ? scores.map(formatScore) : Array<string>(judgeCount).fill('');
  return {texts, activeIndex: 0, isReplacing: true, error: null};
}

/** Continues a draft: the next character extends an incomplete score and replaces any other. */
export function restoreKeypadState({
  texts,
  activeIndex,
}: Pick<KeypadState, 'texts' | 'activeIndex'>): KeypadState {
  const activeText = activeIndex === null ? '' : (texts[activeIndex] ?? '');
  const isReplacing = !isValidText(activeText) || isCompleteText(activeText);
  return {texts, activeIndex, isReplacing, error: findTextError(texts)};
}

export function isValidText(text: string): boolean {
  // "05" is a valid number, but was more likely meant as 0.5 than as 5.
  return text !== '' && !/^0\d/.test(text) && isValidScore(Number(text));
}

function isCompleteText(text: string): boolean {
  return isValidText(text) && /\.\d$/.test(text);
}

/** Returns null until every judge has a valid score. */
export function getScores({texts}: KeypadState): number[] | null {
  return texts.every(isValidText) ? texts.map(Number) : null;
}

export function applyKeypadInput(state: KeypadState, input: KeypadInput): KeypadState {
  if (input.type === 'select') {
    return {
      ...state,
      activeIndex: input.index,
      isReplacing: true,
      error: findTextError(state.texts),
    };
  }
  if (input.type === 'backspace') {
    return deleteBackward(state);
  }
  if (state.activeIndex === null) {
    return {...state, error: 'full'};
  }
  const typedText = state.isReplacing ? '' : (state.texts[state.activeIndex] ?? '');
  const text =
    input.type === 'score' ? formatScore(input.score) : appendCharacter(typedText, input.character);
  return enterText(state, state.activeIndex, text);
}

function appendCharacter(text: string, character: string): string {
  if (character !== '.') {
    return text + character;
  }
  return text.includes('.') ? text : `${text || '0'}.`;
}

function findTextError(texts: string[]): KeypadState['error'] {
  const invalidText = texts.find(text => text !== '' && !isValidText(text));
  if (invalidText === undefined) {
    return null;
  }
  return invalidText.includes('.') || invalidText.startsWith('1') ? 'range' : 'missingPoint';
}

function replaceText({texts}: KeypadState, index: number, text: string): string[] {
  return texts.map((other, otherIndex) => (otherIndex === index ? text : other));
}

function enterText(state: KeypadState, index: number, text: string): KeypadState {
  const texts = replaceText(state, index, text);
  const error = findTextError(texts);
  if (!isCompleteText(text)) {
    return {texts, activeIndex: index, isReplacing: !isValidText(text), error};
  }
  const nextIndex =
    index + 1 < texts.length ? index + 1 : texts.findIndex(other => !isValidText(other));
  return {texts, activeIndex: nextIndex === -1 ? null : nextIndex, isReplacing: true, error};
}

/** Deletes the last character of a score that is being typed, and otherwise a whole score. */
function deleteBackward(state: KeypadState): KeypadState {
  const activeIndex = state.activeIndex ?? state.texts.length - 1;
  const index = state.texts[activeIndex] === '' ? Math.max(activeIndex - 1, 0) : activeIndex;
  const isTyping = !state.isReplacing && index === activeIndex;
  const texts = replaceText(state, index, isTyping ? (state.texts[index] ?? '').slice(0, -1) : '');
  return {texts, activeIndex: index, isReplacing: false, error: findTextError(texts)};
}
