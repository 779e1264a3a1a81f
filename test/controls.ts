import {fireEvent, screen} from '@testing-library/react-native';
import type {Role} from 'react-native';
import {advanceTime} from './render';

type AccessibleName = string | RegExp;

export async function pressControl(role: Role, name: AccessibleName): Promise<void> {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime();
}

export function pressButton(name: AccessibleName): Promise<void> {
  return pressControl('button', name);
}

export async function pressButtons(...names: AccessibleName[]): Promise<void> {
  for (const name of names) {
    await pressButton(name);
  }
}

export function chooseOption(name: AccessibleName): Promise<void> {
  return pressControl('radio', name);
}

/** For keypad keys, whose label is also the text of other buttons. */
export async function pressByLabels(...labels: AccessibleName[]): Promise<void> {
  for (const label of labels) {
    fireEvent.press(screen.getByLabelText(label));
    await advanceTime();
  }
}
