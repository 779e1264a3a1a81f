import type {Phone} from './phone.ts';

export async function openSettings(phone: Phone): Promise<void> {
  await phone.getByRole('tab', {name: 'Settings'}).click();
}

export async function openPaywall(phone: Phone): Promise<void> {
  await openSettings(phone);
  await phone.pressButtons(/^(Free plan|Premium|Premium has ended),/);
}
