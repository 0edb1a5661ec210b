import { act, fireEvent, screen } from '@testing-library/react-native';
import { TEST_PIN } from '../testSecrets';
import type { TestDevice } from './testDevice';

/** Waits for `prompt`, then presses the keys of `pin`. */
export async function enterPin(
  pin: string = TEST_PIN,
  prompt: string = 'Enter your PIN',
): Promise<void> {
  await screen.findByText(prompt);
  for (const digit of pin) await act(async () => fireEvent.press(screen.getByLabelText(digit)));
}

export async function suspendApp(
  { appLifecycle, clock }: TestDevice,
  durationMs: number,
): Promise<void> {
  await act(async () => {
    appLifecycle.emitState('background');
    clock.advanceTime(durationMs);
    appLifecycle.emitState('active');
  });
}
