import type {Locator} from '@playwright/test';
import type {Phone} from './phone.ts';

export async function openRingFromHome(phone: Phone, label = 'Ring 14'): Promise<void> {
  await phone.pressButtons(new RegExp(`^${label}\\b`));
  await phone.getButton('Ring options').waitFor();
}

/** Presses the keys of `text` in the keypad's "Type it" mode, for example "9.5 9.6 9.4". */
export function typeScores(phone: Phone, text: string): Promise<void> {
  return phone.pressButtons(
    ...[...text.replaceAll(' ', '')].map(character => (character === '.' ? 'Point' : character)),
  );
}

export async function scoreCompetitor(phone: Phone, name: string, text: string): Promise<void> {
  await phone.pressButtons(`Enter score for ${name}`);
  await typeScores(phone, text);
  await phone.pressButtons('Save');
}

/** `label` is the start of the row's label, for example "1st place, Ava, 28.5". */
export function getRankingRow(phone: Phone, label: string): Locator {
  return phone.getButton(new RegExp(`^${label}`));
}
