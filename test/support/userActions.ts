import { fireEvent, fireEventAsync, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { flushUpdates } from './deviceControls';

/** Returns queries over what the user can reach: the topmost sheet, or else the screen. */
export function getTopLayer() {
  const modal = screen
    .UNSAFE_queryAllByType(Modal)
    .findLast(({ props }) => props.visible !== false);
  return modal ? within(modal) : screen;
}

/** Presses the element, and waits for what follows from it. */
export async function pressByRole(role: string | RegExp, name: string | RegExp): Promise<void> {
  const element = await getTopLayer().findByRole(role, { name });
  await flushUpdates(() => fireEvent.press(element));
}

/** Presses a button, or a field that opens a sheet. */
export function pressButton(name: string | RegExp): Promise<void> {
  return pressByRole(/^(button|combobox)$/, name);
}

/** Replaces the text of the input with this label. */
export async function typeInto(label: string | RegExp, text: string): Promise<void> {
  await fireEventAsync.changeText(await getTopLayer().findByLabelText(label), text);
}

/** Answers the open date dialog. */
export async function pickDateTime(timestamp: string): Promise<void> {
  await typeInto('Picked date', timestamp);
  await pressButton('Confirm date');
}
