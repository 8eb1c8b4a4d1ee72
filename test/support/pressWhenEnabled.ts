import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a button once it exists and its tremor guard has passed. */
export async function pressWhenEnabled(name: string) {
  const button = await screen.findByRole('button', { name, disabled: false }, { timeout: 20_000 });
  await act(async () => fireEvent.press(button));
}
