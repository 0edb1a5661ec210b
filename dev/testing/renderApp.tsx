import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';
import { App } from '../../src/app';
import { isSetUpSetting } from '../../src/entities/settings';
import { getTranslate } from '../../src/shared/i18n';
import type { ToolDefinition } from '../../src/shared/navigation';
import { writeSetting } from '../../src/shared/storage';
import { createTestDevice, type TestDevice } from './testDevice';
import { openTestStore } from './testStore';

type Name = string | RegExp;
type Element = ReturnType<typeof screen.getByRole>;

/** Starts the app on `device`, after ending any running instance as if its process was killed. */
export async function launchApp(device: TestDevice, tools?: ToolDefinition[]): Promise<void> {
  await cleanupAsync();
  // Storage is cached by the identity of the services, so a copy opens it afresh.
  render(<App services={{ ...device }} tools={tools} />);
  await act(() => Promise.resolve());
}

/** Starts or restarts the app past its first launch, and waits for Home. */
export async function renderApp(
  device: TestDevice = createTestDevice(),
  tools?: ToolDefinition[],
): Promise<TestDevice> {
  const { database } = await openTestStore(device);
  await writeSetting(database, isSetUpSetting, true);
  await launchApp(device, tools);
  await findHeading('Holdall');
  return device;
}

/** Starts or restarts the app with `tool` alone, which renders faster than all of Home, and opens it. */
export async function openTool(
  tool: ToolDefinition,
  device: TestDevice = createTestDevice(),
): Promise<TestDevice> {
  await renderApp(device, [tool]);
  await pressButton(getTranslate(tool.locales)('title'));
  return device;
}

export function findHeading(name: Name): Promise<Element> {
  return screen.findByRole('heading', { name });
}

/** Waits until the control is enabled, then presses it. */
export async function pressControl(role: Role, name: Name): Promise<void> {
  const options = { name, disabled: false };
  await screen.findByRole(role, options);
  // An update can replace the control before this resumes, and an unmounted one ignores events.
  await act(async () => fireEvent.press(screen.getByRole(role, options)));
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

/** Replaces the text of the field labelled `label`. */
export async function typeText(label: Name, text: string): Promise<void> {
  await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}
