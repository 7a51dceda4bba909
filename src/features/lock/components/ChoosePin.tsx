import { type ReactNode, useState } from 'react';

import { Button } from '@/shared/components';

import { strings } from '../strings';
import { PinPad } from './PinPad';
import { PinPage } from './PinPage';
import { isValidPin, LONGEST_PIN, SHORTEST_PIN } from '../utils/rules';

interface ChoosePinProps {
  pageTitle: string;
  title: string;
  isSaving: boolean;
  onChosen(pin: string): void;
}

/** Asks for a new PIN twice. */
export function ChoosePin({ pageTitle, title, isSaving, onChosen }: ChoosePinProps): ReactNode {
  const [first, setFirst] = useState('');
  // Null until the first entry is finished.
  const [second, setSecond] = useState<string | null>(null);
  const [hasMismatched, setHasMismatched] = useState(false);

  function repeat(digits: string): void {
    if (isSaving) return;
    if (digits.length >= first.length && digits !== first) {
      setFirst('');
      setSecond(null);
      setHasMismatched(true);
      return;
    }
    setSecond(digits);
    if (digits === first) onChosen(first);
  }

  return (
    <PinPage
      title={pageTitle}
      footer={
        <Button
          label={strings.next}
          disabled={second !== null || !isValidPin(first)}
          isBusy={isSaving}
          onPress={() => setSecond('')}
        />
      }
    >
      {second === null ? (
        <PinPad
          title={title}
          hint={strings.chooseHint}
          error={hasMismatched && first === '' ? strings.mismatch : undefined}
          digits={first}
          dots={SHORTEST_PIN}
          onChange={(digits) => setFirst(digits.slice(0, LONGEST_PIN))}
        />
      ) : (
        <PinPad title={strings.repeatPin} digits={second} dots={first.length} onChange={repeat} />
      )}
    </PinPage>
  );
}
