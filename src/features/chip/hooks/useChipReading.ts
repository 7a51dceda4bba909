import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { useServices } from '@/lib/ServicesContext';

import type { ChipProgress } from '../reader/types';
import { verifyPassport } from '../services/verifyPassport';
import type { ReadablePassport, ReadOutcome, VerifiedRead } from '../types';

interface ChipReading {
  /** Null unless a read is under way. */
  progress: ChipProgress | null;
  outcome: ReadOutcome | undefined;
  start(passport: ReadablePassport): void;
  cancel(): void;
  forgetOutcome(): void;
}

const NO_PROGRESS: ChipProgress = { stage: 'searching', fraction: 0 };

/** One read at a time. Leaving the screen cancels it. */
export function useChipReading(onVerified: (read: VerifiedRead) => void): ChipReading {
  const services = useServices();
  const [progress, setProgress] = useState(NO_PROGRESS);
  const controller = useRef<AbortController>(null);

  const reading = useMutation({
    mutationFn(passport: ReadablePassport) {
      controller.current = new AbortController();
      const { signal } = controller.current;
      setProgress(NO_PROGRESS);
      return verifyPassport(services, passport, { onProgress: setProgress, signal });
    },
    onSuccess(outcome) {
      if (outcome.status === 'verified') onVerified(outcome.read);
    },
  });

  const cancel = useCallback(() => controller.current?.abort(), []);
  useFocusEffect(useCallback(() => cancel, [cancel]));

  return {
    progress: reading.isPending ? progress : null,
    outcome: reading.data,
    start: reading.mutate,
    cancel,
    forgetOutcome: reading.reset,
  };
}
