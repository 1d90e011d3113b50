import { join } from 'node:path';
import type { Session } from '@flipwright/core/api/auth';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { connection } from '@/api/connection';
import { queryClient } from '@/api/queries';
import { session } from '@/api/session-state';
import { tokenStore } from '@/platform/token-store';

/** Starts the app with only what is stored on the device. */
export function startApp(initialUrl = '/') {
  queryClient.clear();
  Object.assign(session, { status: 'loading', token: null, user: null });
  connection.isOnline = true;
  // Not renderRouter, whose fake timers cannot wait for a real server.
  render(<ExpoRoot context={getMockContext(join(__dirname, '../app'))} location={initialUrl} />);
}

export async function openAs({ token }: Session, path = '/') {
  await tokenStore.write(token);
  startApp(path);
}

export function restartApp(path = '/') {
  screen.unmount();
  startApp(path);
}

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** A list draws no rows until it has been laid out, which only a phone does by itself. */
export async function layOutLists() {
  const lists = await waitFor(() => {
    const found = screen.UNSAFE_root.findAll((node) => String(node.type) === 'RCTScrollView' && node.props.onLayout);
    expect(found).not.toHaveLength(0);
    return found;
  });
  const layOut = (node: (typeof lists)[number], height: number) =>
    act(() => node.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } }));
  for (const list of lists) layOut(list, 4000);
  // Its rows take no taps until they have been measured too.
  await waitFor(() => {
    for (const list of lists)
      for (const row of list.findAll((node) => String(node.type) === 'View' && node.props.onLayout)) layOut(row, 90);
    expect(
      lists.flatMap((list) => list.findAll(({ props }) => props.pointerEvents === 'none' && props.style?.opacity === 0))
        .length,
    ).toBe(0);
  });
}
