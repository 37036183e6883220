import type { FakeServices } from '@dev/fakes/createFakeServices';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { Role } from 'react-native';
import initSqlJs from 'sql.js';

import { App } from '@/App';

type Name = string | RegExp;

const FLUSH_CYCLE_COUNT = 4;
const FLUSH_CYCLE_MS = 10;

/** Lets pending writes, the queries they invalidate and the renders that follow complete. */
export async function flushUpdates() {
  for (let cycle = 0; cycle < FLUSH_CYCLE_COUNT; cycle++)
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_CYCLE_MS));
}

export async function launchApp(services: FakeServices) {
  // sql.js compiles once, in real time. The timeouts below run on fake timers and could expire before it is ready.
  await initSqlJs();
  render(<App services={services} />);
  await flushUpdates();
  await screen.findAllByRole('heading');
}

export async function relaunchApp(services: FakeServices) {
  screen.unmount();
  await launchApp(services);
}

export async function pressControl(role: Role, name: Name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export async function typeText(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Presses the button that opens a date picker and answers with `localValue`: `2025-03-01` or `2025-03-01T02:14`. */
export async function pickDate(services: FakeServices, buttonName: Name, localValue: string) {
  services.datePicker.queuedValues.push(new Date(localValue.includes('T') ? localValue : `${localValue}T12:00`));
  await pressButton(buttonName);
}

export async function pressDialogButton({ dialogService }: FakeServices, label: string) {
  await waitFor(() => expect(Object.keys(dialogService.openDialog?.buttons ?? {})).toContain(label));
  dialogService.openDialog?.buttons[label]?.();
  await flushUpdates();
}

/** Opens a horse from the Horses list, and optionally one of its sections. */
export async function openHorse(name: string, section?: string) {
  await pressButton(new RegExp(`^${name},`));
  if (section) await pressControl('tab', section);
}

/** Moves the clock to `localTime` and lets the app notice. */
export async function setClock(services: FakeServices, localTime: string) {
  services.clock.setNow(localTime);
  await act(() => jest.advanceTimersByTimeAsync(5000));
  await flushUpdates();
}
