import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import type { TravelDocument } from '@/features/documents';
import { useServices } from '@/lib/ServicesContext';

import type { ChipProgress } from '../reader/types';
import { verifyPassport } from '../services/verifyPassport';
import type { ReadOutcome } from '../types';

interface ChipReading {
  /** Null unless a read is under way. */
  progress: ChipProgress | null;
  outcome: ReadOutcome | undefined;
  start(passport: TravelDocument): void;
  cancel(): void;
  forgetOutcome(): void;
}

const NO_PROGRESS: ChipProgress = { stage: 'searching', fraction: 0 };

/** One read at a time. Leaving the screen cancels it. */
export function useChipReading(): ChipReading {
  const services = useServices();
  const [progress, setProgress] = useState(NO_PROGRESS);
  const controller = useRef<AbortController>(null);

  const reading = useMutation({
    mutationFn(passport: TravelDocument) {
      const signal = controller.current?.signal;
      return verifyPassport(services, passport, { onProgress: setProgress, signal });
    },
    onSettled() {
      controller.current = null;
    },
  });

  function start(passport: TravelDocument): void {
    // A double tap would start a second read, which would take the chip from the first.
    if (controller.current) return;
    controller.current = new AbortController();
    setProgress(NO_PROGRESS);
    reading.mutate(passport);
  }

  const cancel = useCallback(() => controller.current?.abort(), []);
  useFocusEffect(useCallback(() => cancel, [cancel]));

  return {
    progress: reading.isPending ? progress : null,
    outcome: reading.data,
    start,
    cancel,
    forgetOutcome: reading.reset,
  };
}
