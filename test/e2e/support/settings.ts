import type {Phone} from './phone.ts';
import {openTab} from './season.ts';

export async function openPaywall(phone: Phone): Promise<void> {
  await openTab(phone, 'Settings');
  await phone.pressButtons(/^(Free plan|Premium|Premium has ended),/);
}
