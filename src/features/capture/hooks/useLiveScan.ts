import { useEffect, useRef, useState } from 'react';

import type { TextFrame } from '@/lib/services/cameras';
import { useServices } from '@/lib/ServicesContext';
import { useToday } from '@/shared/hooks';

import type { MrzReading } from '../mrz/readMrz';
import { createScanSession, type ScanHint } from '../mrz/scanSession';

// Frames come faster than anyone reads.
const SHORTEST_HINT_MS = 700;
const SLOW_AFTER_MS = 10_000;
// Frames queue up while one is read. Reading them all would leave a slow phone ever further behind,
// with no time for taps.
const REST_AFTER_FRAME_MS = 100;

interface LiveScan {
  hint: ScanHint;
  /** The best reading, once it has been slow to settle. */
  offer: MrzReading | null;
  /** It has gone on long enough to suggest the shutter. */
  isSlow: boolean;
  addFrame(frame: TextFrame): void;
  /** Ends the scan with this reading, or with none. Only the first call counts. */
  capture(reading: MrzReading | null): void;
}

/** Follows the camera's frames, and captures by itself when the reading has settled. */
export function useLiveScan(onCapture: (reading: MrzReading | null) => void): LiveScan {
  const { clock } = useServices();
  const today = useToday();
  const [session] = useState(() => createScanSession(today));
  const [shown, setShown] = useState({ hint: 'searching' as ScanHint, since: 0 });
  const [offer, setOffer] = useState<MrzReading | null>(null);
  const [isSlow, setIsSlow] = useState(false);
  // A ref, as the next frame can arrive before the next render.
  const isOver = useRef(false);
  const restsUntil = useRef(0);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  function capture(reading: MrzReading | null): void {
    if (isOver.current) return;
    isOver.current = true;
    onCapture(reading);
  }

  function addFrame(frame: TextFrame): void {
    const time = clock.now().getTime();
    if (isOver.current || time < restsUntil.current) return;
    const { hint, reading, isSettled, canOffer } = session.addFrame(frame, time);
    restsUntil.current = clock.now().getTime() + REST_AFTER_FRAME_MS;

    const mayChangeHint = time - shown.since >= SHORTEST_HINT_MS;
    if (hint !== shown.hint && mayChangeHint) setShown({ hint, since: time });
    setOffer(canOffer ? reading : null);
    if (isSettled) capture(reading);
  }

  return { hint: shown.hint, offer, isSlow, addFrame, capture };
}
