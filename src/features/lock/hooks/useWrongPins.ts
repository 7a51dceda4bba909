import { useEffect, useState } from 'react';

import { type StoredQuery, usePhoneChange, useStored } from '@/lib/queries';

import { forgetWrongPins, readWrongPins } from '../services/lockStorage';
import { TRIES_BEFORE_WAIT, WAIT_SECONDS } from '../utils/rules';

const SECOND_MS = 1000;

const wrongPinsQuery: StoredQuery<number> = {
  key: ['wrongPins'],
  load: ({ secrets }) => readWrongPins(secrets),
};

/**
 * Runs the wait once no try is left. It counts ticks and never reads the clock, so that setting
 * the clock cannot shorten it, and a restart begins it again.
 */
export function useWrongPins(): { triesLeft: number; secondsLeft: number } {
  const triesLeft = TRIES_BEFORE_WAIT - (useStored(wrongPinsQuery).data ?? 0);
  const [secondsLeft, setSecondsLeft] = useState(WAIT_SECONDS);
  if (triesLeft > 0 && secondsLeft !== WAIT_SECONDS) setSecondsLeft(WAIT_SECONDS);

  const { mutate: endWait } = usePhoneChange(forgetWrongPins, {
    onError: () => setSecondsLeft(WAIT_SECONDS),
  });
  const isOver = secondsLeft <= 0;
  const isCounting = triesLeft === 0 && !isOver;

  useEffect(() => {
    if (!isCounting) return undefined;
    const ticks = setInterval(() => setSecondsLeft((seconds) => seconds - 1), SECOND_MS);
    return () => clearInterval(ticks);
  }, [isCounting]);

  useEffect(() => {
    if (isOver) endWait();
  }, [isOver, endWait]);

  return { triesLeft, secondsLeft };
}
