import type { ReactNode } from 'react';

import { Button } from '@/shared/components';
import { icons } from '@/shared/icons';

import type { SideState } from '../hooks/useCardSides';
import { SIDE_NAMES, type SideName } from '../services/readSide';
import { strings } from '../strings';

interface SmartFillButtonsProps {
  sides: Record<SideName, SideState>;
  isFilling: boolean;
  onTakePhoto(name: SideName): void;
  onPickPhoto(name: SideName): void;
  onFill(): void;
}

/** The next step: the front is needed, and the back is only offered. */
export function SmartFillButtons({
  sides,
  isFilling,
  onTakePhoto,
  onPickPhoto,
  onFill,
}: SmartFillButtonsProps): ReactNode {
  const missing = SIDE_NAMES.find((name) => sides[name] === 'empty');
  return (
    <>
      {missing === 'front' ? (
        <Button
          icon={icons.camera}
          label={strings.takeFront}
          onPress={() => onTakePhoto('front')}
        />
      ) : (
        <Button
          icon={icons.sparkle}
          label={strings.fill}
          isBusy={isFilling || Object.values(sides).includes('reading')}
          onPress={onFill}
        />
      )}
      {missing && (
        <Button
          label={strings[missing].pick}
          variant="quiet"
          disabled={isFilling}
          onPress={() => onPickPhoto(missing)}
        />
      )}
    </>
  );
}
