import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { CameraGate, NeedsRoom, useOpenReview } from '@/features/capture';
import type { Draft } from '@/features/documents';
import { useAction, useStored } from '@/lib/queries';
import { Loaded, Notice, Screen } from '@/shared/components';
import { useLeaveGuard } from '@/shared/hooks';
import { icons } from '@/shared/icons';

import { CardCamera } from '../components/CardCamera';
import { SideSlot } from '../components/SideSlot';
import { SmartFillButtons } from '../components/SmartFillButtons';
import { type CardShot, useCardSides } from '../hooks/useCardSides';
import { usesCloudQuery } from '../services/cloudFill';
import { fillFromCard } from '../services/fillFromCard';
import { SIDE_NAMES, type SideName } from '../services/readSide';
import { strings } from '../strings';

function SmartFill(): ReactNode {
  const usesCloud = useStored(usesCloudQuery);
  const { photo } = useLocalSearchParams<{ photo?: string }>();
  const { sides, addShot, pickPhoto, remove } = useCardSides(photo);
  const [cameraSide, setCameraSide] = useState<SideName | null>(null);
  const [draft, setDraft] = useState<Draft | null>(null);
  const allowLeaving = useLeaveGuard(sides.front !== 'empty' || sides.back !== 'empty');
  const filling = useAction(fillFromCard, {
    onSuccess(filled) {
      allowLeaving();
      setDraft(filled);
    },
  });
  useOpenReview(draft);

  function takeShot(name: SideName, shot: CardShot): void {
    addShot(name, shot);
    setCameraSide((open) => (open === 'front' && sides.back === 'empty' ? 'back' : null));
  }

  function importPhoto(name: SideName): void {
    setCameraSide(null);
    pickPhoto(name);
  }

  if (cameraSide) {
    const exits = { onClose: () => setCameraSide(null), onImport: () => importPhoto(cameraSide) };
    return (
      <CameraGate {...exits} title={strings.title}>
        {(onFail) => (
          <CardCamera
            {...exits}
            side={cameraSide}
            onShot={(shot) => takeShot(cameraSide, shot)}
            onFail={onFail}
          />
        )}
      </CameraGate>
    );
  }

  const photographed = [sides.front, sides.back].filter((side) => typeof side === 'object');
  const footer = (
    <SmartFillButtons
      sides={sides}
      isFilling={filling.isPending}
      onTakePhoto={setCameraSide}
      onPickPhoto={pickPhoto}
      onFill={() => filling.mutate(photographed)}
    />
  );

  return (
    <Screen title={strings.title} footer={footer}>
      <Loaded query={usesCloud}>
        {(isCloud) => (
          <Notice
            icon={isCloud ? icons.globe : icons.lock}
            message={strings.mode[isCloud ? 'cloud' : 'device'].notice}
          />
        )}
      </Loaded>
      {SIDE_NAMES.map((name) => (
        <SideSlot
          key={name}
          name={name}
          state={sides[name]}
          disabled={filling.isPending}
          onAdd={() => setCameraSide(name)}
          onRemove={() => remove(name)}
        />
      ))}
    </Screen>
  );
}

export function SmartFillScreen(): ReactNode {
  return (
    <NeedsRoom>
      <SmartFill />
    </NeedsRoom>
  );
}
