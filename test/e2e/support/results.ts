import type {Locator} from '@playwright/test';
import type {Phone} from './phone.ts';

/** Matches a visible podium step or placement row by its whole label. */
export function getPlacement(phone: Phone, label: string): Locator {
  return phone.getByLabel(label, {exact: true}).filter({visible: true});
}

export async function closeRing(phone: Phone): Promise<void> {
  await phone.pressButtons('Close ring', 'Close and show podium');
  await phone.getByRole('heading', {name: 'Final results'}).waitFor();
}

/** Starts from Podium. */
export async function startNextEvent(phone: Phone, eventName: string): Promise<void> {
  await phone.pressButtons('Next event');
  await phone.choose(eventName);
  await phone.pressButtons(`Start ${eventName}`);
}

/** Enters what the keypad suggests for `competitorCount` competitors in a row, then saves. */
async function enterSuggestedScores(phone: Phone, competitorCount: number): Promise<void> {
  await phone.choose('9.0–9.9');
  for (let number = 1; number <= competitorCount; number += 1) {
    const hint = await phone.getByRole('dialog').getByText(/^Try /).innerText();
    const scores = hint.match(/9\.\d/g) ?? [];
    await phone.pressButtons(...scores, number < competitorCount ? 'Save and next' : 'Save');
  }
}

/** Starts in the new forms sample, and ends with its run-off decided. */
export async function scorePracticeRing(phone: Phone): Promise<void> {
  await phone.pressButtons('Enter score for Priya');
  await enterSuggestedScores(phone, 8);
  await phone.pressButtons('Start tiebreak', 'Enter score for Maya Okafor');
  await enterSuggestedScores(phone, 2);
}
