export const MAX_NOTE_LENGTH = 500;
export const MAX_NOTE_COUNT = 5000;

/** Counts code points, as the API's schema does, so that an emoji is not two characters. */
export function getNoteLength(text: string): number {
  return [...text.trim()].length;
}

export function isValidNoteText(text: string): boolean {
  const length = getNoteLength(text);
  return length > 0 && length <= MAX_NOTE_LENGTH;
}
