import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/app/app';
import type { AppServices } from '@/context/app-services';
import type { Egg } from '@/lib/eggs/egg';
import type { Hen } from '@/lib/hens/hen';
import type { Settings } from '@/lib/settings/settings';
import { createTestJournal } from '../fakes/journal';
import { createFakeServices } from '../fakes/services';
import { createImportSource } from './backup';

type Name = string | RegExp;
type Role = Parameters<typeof screen.getByRole>[0];

/** Runs the chain of timers, queries and renders that an interaction starts. */
export async function flushUpdates() {
  for (let round = 0; round < 5; round += 1) await act(() => jest.advanceTimersByTimeAsync(20));
}

export async function mountApp(services: AppServices) {
  render(<App services={services} />);
  await flushUpdates();
}

interface AppOptions {
  hens?: Hen[];
  eggs?: Egg[];
  settings?: Partial<Settings>;
  services?: Partial<AppServices>;
  isFirstLaunch?: boolean;
}

/** Renders the whole app on an in-memory SQLite database. */
export async function renderApp(options: AppOptions = {}) {
  const journal = createTestJournal();
  await journal.addRecords(options);
  await journal.repository.updateSettings(options.settings ?? {});
  await journal.repository.updatePreferences({ isDisclaimerAcknowledged: !options.isFirstLaunch });
  const fakes = createFakeServices(journal.repository);
  for (const { photoUri } of options.hens ?? []) if (photoUri) fakes.photoFileNames.add(photoUri);
  const services = Object.assign(fakes.services, options.services);
  await mountApp(services);

  return {
    ...journal,
    ...fakes,
    async restartApp() {
      screen.unmount();
      await mountApp(services);
    },
    /** Presses "Import records" and picks a file that holds `text`. */
    async importText(text: string) {
      fakes.services.filePicker.pickFile.mockResolvedValueOnce({
        ...createImportSource(text),
        deleteCachedCopy: jest.fn(),
      });
      await pressButton('Import records');
    },
  };
}

/** Returns the last match, because an open sheet comes after the screen beneath it. */
export function getControl(name: Name, role: Role = 'button') {
  return screen.getAllByRole(role, { name }).at(-1)!;
}

async function pressControl(name: Name, role: Role) {
  fireEvent.press(getControl(name, role));
  await flushUpdates();
}

export async function pressButtonTwice(name: Name) {
  const control = getControl(name);
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await flushUpdates();
}

export const pressButton = (name: Name) => pressControl(name, 'button');
export const selectOption = (name: Name) => pressControl(name, 'radio');
export const toggleCheckbox = (name: Name) => pressControl(name, 'checkbox');
export const toggleSwitch = (name: Name) => pressControl(name, 'switch');

export async function enterText(label: Name, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function pickDateTime(label: string, value: string) {
  await pressControl(label, 'combobox');
  await enterText('Picker value', value);
}

/** From Flock. */
export const openHen = (name: string) => pressButton(new RegExp(`^${name}`));

export function expectText(...texts: Name[]) {
  for (const text of texts) expect(screen.getAllByText(text)[0]).toBeVisible();
}

export function expectNoText(text: Name) {
  expect(screen.queryAllByText(text)).toHaveLength(0);
}

export function expectScreen(title: string) {
  expect(screen.getByRole('heading', { name: title })).toBeVisible();
}

/** FlashList positions a recycled cell by its index, not by its order in the tree. */
function getListCellIndex(element): number {
  if (!element) return -1;
  return 'item' in element.props ? element.props.index : getListCellIndex(element.parent);
}

/** Returns the visible texts that match `pattern`, in screen order. */
export function listTexts(pattern: RegExp): string[] {
  return screen
    .queryAllByText(pattern)
    .sort((first, second) => getListCellIndex(first) - getListCellIndex(second))
    .map((element) => element.props.children);
}
