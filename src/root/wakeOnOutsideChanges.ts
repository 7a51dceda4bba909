import type { OpenApp } from './openApp';

const DATE_CHECK_MS = 15_000;

/** Wakes the app now, and on each return, reconnection and new day. Gives a function that stops. */
export function wakeOnOutsideChanges({ services, wake }: OpenApp): () => void {
  const { clock, lifecycle, network } = services;
  wake('launch');

  const stopLifecycle = lifecycle.onChange((presence) => {
    if (presence === 'active') wake('foreground');
  });
  const stopNetwork = network.onReconnect(() => wake('reconnect'));

  // Asked for rather than timed, since the clock or the zone can change at any moment.
  let date = clock.today();
  const dateCheck = setInterval(() => {
    const today = clock.today();
    if (today !== date) wake('foreground');
    date = today;
  }, DATE_CHECK_MS);

  return () => {
    stopLifecycle();
    stopNetwork();
    clearInterval(dateCheck);
  };
}
