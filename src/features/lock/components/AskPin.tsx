import { type ReactNode, useState } from 'react';

import { describeError } from '@/lib/errors';
import { usePhoneChange } from '@/lib/queries';
import { useServices } from '@/lib/ServicesContext';

import { useWrongPins } from '../hooks/useWrongPins';
import { checkPin } from '../services/lockStorage';
import { strings } from '../strings';
import type { IconKeyProps } from './Keypad';
import { PinPad } from './PinPad';
import { TRIES_BEFORE_WAIT } from '../utils/rules';

interface AskPinProps {
  title: string;
  pinLength: number;
  onAccepted(pin: string): void;
  cornerKey?: IconKeyProps | null;
}

/** Asks for the PIN that is set. The same five tries hold wherever it is asked for. */
export function AskPin({ title, pinLength, onAccepted, cornerKey }: AskPinProps): ReactNode {
  const { system } = useServices();
  const [digits, setDigits] = useState('');
  const { triesLeft, secondsLeft } = useWrongPins();
  const isWaiting = triesLeft === 0;

  function refuse(): void {
    system.hapticTap();
    setDigits('');
  }

  const check = usePhoneChange(checkPin, {
    onSuccess: (isRight, pin) => (isRight ? onAccepted(pin) : refuse()),
    onError: refuse,
  });

  function enter(entered: string): void {
    if (digits.length === pinLength) return;
    setDigits(entered);
    if (entered.length === pinLength) check.mutate(entered);
  }

  function errorMessage(): string | undefined {
    if (check.error) return describeError(check.error);
    if (isWaiting || triesLeft === TRIES_BEFORE_WAIT || digits !== '') return undefined;
    return strings.triesLeft(triesLeft);
  }

  return (
    <PinPad
      title={isWaiting ? strings.waitTitle : title}
      hint={isWaiting ? strings.wait(secondsLeft) : undefined}
      error={errorMessage()}
      digits={digits}
      dots={pinLength}
      onChange={enter}
      disabled={isWaiting}
      cornerKey={cornerKey}
    />
  );
}
