import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for an enabled button, presses it, and flushes the promises that the press starts. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

export async function fillField(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
