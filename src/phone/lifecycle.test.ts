import { AppState } from 'react-native';

import { phoneLifecycle, untilInForeground } from './lifecycle';

const listeners = new Set();

async function become(state) {
  AppState.currentState = state;
  listeners.forEach((listener) => listener(state));
}

beforeEach(() => {
  listeners.clear();
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

it('passes on only the states that the app knows', async () => {
  const listener = jest.fn();
  phoneLifecycle.onChange(listener);

  for (const state of ['inactive', 'unknown', 'background', 'active']) await become(state);

  expect(listener.mock.calls.flat()).toEqual(['inactive', 'background', 'active']);
});

it('stops listening when told to', () => {
  const stop = phoneLifecycle.onChange(jest.fn());

  stop();

  expect(listeners.size).toBe(0);
});

it.each(['active', 'inactive', 'unknown'])(
  'does not hold up a launch that is %s',
  async (state) => {
    await become(state);

    await expect(untilInForeground()).resolves.toBeUndefined();
  },
);

it('holds a launch in the background until the app is in view', async () => {
  const carryOn = jest.fn();
  await become('background');
  const waiting = untilInForeground().then(carryOn);

  await become('background');
  expect(carryOn).not.toHaveBeenCalled();

  await become('active');
  await waiting;
  expect(carryOn).toHaveBeenCalled();
});
