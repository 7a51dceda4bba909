import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import type { Services } from '@/lib/services';
import { AppRoot } from '@/root/AppRoot';

import type { TestServices } from './services';

/** Lets reads, writes and the renders that they cause finish. */
export async function settle() {
  for (let round = 0; round < 3; round += 1) await act(() => jest.advanceTimersByTimeAsync(20));
}

/** Launches the app's real routes. */
export async function launchApp(services: Services | (() => Promise<Services>), url = '/') {
  const openServices = typeof services === 'function' ? services : async () => services;
  const app = renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppRoot openServices={openServices}>{children}</AppRoot>,
  });
  await settle();
  return app;
}

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

export async function typeInto(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}

export async function pickDate(label: string, date: string) {
  await tap(new RegExp(`^${label},`));
  fireEvent(screen.getByTestId('date-picker'), 'pick', date);
  await settle();
}

export async function pickCountry(label: string, name: string) {
  await tap(new RegExp(`^${label},`));
  await typeInto('Search countries', name);
  await tap(name, 'radio');
}

/** Sends the app to the background, and brings it back after a while. */
export async function leaveAppFor(services: TestServices, milliseconds: number) {
  act(() => services.lifecycle.become('background'));
  services.clock.advance(milliseconds);
  act(() => services.lifecycle.become('active'));
  await settle();
}
