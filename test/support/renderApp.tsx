import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';

import { App } from '@/app/App';
import type { TabName } from '@/lib/routes';

export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Lets what a step began, such as a save or a picture's load, come to its end. */
export const settle = () => act(() => new Promise((resolve) => setTimeout(resolve, 60)));

/** Starts the whole app on what the device holds, as `wildmark://` and this path would. */
export function launchApp(path?: string) {
  jest.mocked(getLinkingURL).mockReturnValue(path ? `wildmark:/${path}` : null);
  render(<App />);
}

/** The same, waiting for the tabs. Call `resetDevice` before each test. */
export async function openApp(path?: string) {
  launchApp(path);
  await screen.findByRole(TAB_ROLE, { name: /^Saved$/ });
  await settle();
}

export async function restartApp(path?: string) {
  await settle();
  screen.unmount();
  await openApp(path);
}

export async function press(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

export async function typeInto(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}

export const goTo = (tab: TabName) => press(TAB_ROLE, tab);

export const shows = async (text: string | RegExp) =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

/** The ids of the mounted rows of a kind, whose test ids are such as `entry-plank`. */
export const listed = (kind: 'entry' | 'quest' | 'note') =>
  screen
    .queryAllByTestId(new RegExp(`^${kind}-`))
    .map(({ props }) => props.testID.slice(kind.length + 1));
