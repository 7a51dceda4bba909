import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { usePhoneChange } from '@/lib/queries';
import type { Services } from '@/lib/services';
import { confirm, showToast } from '@/shared/components';
import { goBack } from '@/shared/navigation';

import { AskPin } from '../components/AskPin';
import { ChoosePin } from '../components/ChoosePin';
import { PinPage } from '../components/PinPage';
import { useAppLock } from '../hooks/useAppLock';
import { changePin, setBiometric, turnOffLock, turnOnLock } from '../services/lockStorage';
import { strings } from '../strings';

async function offerBiometrics(services: Services): Promise<void> {
  const kind = await services.biometrics.kind();
  if (!kind) return;

  const isWanted = await confirm({
    title: `${strings.unlockWith(kind)}?`,
    message: strings.offerMessage,
    confirmLabel: strings.accept,
    cancelLabel: strings.decline,
  });
  if (isWanted) await setBiometric(services, true);
}

function TurnOn(): ReactNode {
  const offer = usePhoneChange(offerBiometrics);
  const turnOn = usePhoneChange(turnOnLock, { onSuccess: () => offer.mutate() });
  const isDone = offer.isSuccess || offer.isError;
  // A link may have put another screen in front while the offer was open.
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isDone && isFocused) goBack();
  }, [isDone, isFocused]);

  return (
    <ChoosePin
      pageTitle={strings.turnOn}
      title={strings.choosePin}
      isSaving={turnOn.isPending}
      onChosen={turnOn.mutate}
    />
  );
}

function Change({ pinLength }: { pinLength: number }): ReactNode {
  const [currentPin, setCurrentPin] = useState<string | null>(null);
  const change = usePhoneChange(changePin, {
    onSuccess() {
      showToast(strings.pinChanged);
      goBack();
    },
  });

  if (currentPin === null) {
    return (
      <PinPage title={strings.changePin}>
        <AskPin title={strings.enterCurrentPin} pinLength={pinLength} onAccepted={setCurrentPin} />
      </PinPage>
    );
  }
  return (
    <ChoosePin
      pageTitle={strings.changePin}
      title={strings.chooseNewPin}
      isSaving={change.isPending}
      onChosen={(newPin) => change.mutate({ currentPin, newPin })}
    />
  );
}

function TurnOff({ pinLength }: { pinLength: number }): ReactNode {
  const turnOff = usePhoneChange(turnOffLock, { onSuccess: () => showToast(strings.turnedOff) });
  return (
    <PinPage title={strings.turnOff}>
      <AskPin
        title={strings.enterPin}
        pinLength={pinLength}
        onAccepted={(pin) => turnOff.mutate(pin, { onSettled: goBack })}
      />
    </PinPage>
  );
}

/** Sets the first PIN. With the lock on it changes the PIN, or with `?task=off` turns the lock off. */
export function PinScreen(): ReactNode {
  const { task } = useLocalSearchParams<{ task?: string }>();
  // As it was on arrival, so that the screen does not turn into the next task as it slides away.
  const [lock] = useState(useAppLock());

  if (!lock) return <TurnOn />;
  if (task === 'off') return <TurnOff pinLength={lock.pinLength} />;
  return <Change pinLength={lock.pinLength} />;
}
