import type {Phone} from './phone.ts';

/** Enters what the keypad suggests for `competitorCount` competitors in a row, then saves. */
async function enterSuggestedScores(phone: Phone, competitorCount: number): Promise<void> {
  await phone.chooseOption('9.0–9.9');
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
