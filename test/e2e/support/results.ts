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
  await phone.chooseOption(eventName);
  await phone.pressButtons(`Start ${eventName}`);
}
