import { useEffect, useMemo, useRef, useState } from 'react';

import { useServices } from '@/lib/ServicesContext';
import type { Point } from '@/lib/textLines';
import { useToday } from '@/shared/hooks';

import { createScanSession, type ScanHint } from '../live/scanSession';
import type { Zone } from '../mrz/pixels/fitLayout';
import type { ImageReading } from '../mrz/readZone';

// Frames come faster than anyone reads.
const SHORTEST_HINT_MS = 700;
const SLOW_AFTER_MS = 10_000;

interface LiveScan {
  hint: ScanHint;
  /** The corners of the zone in view. */
  outline: Point[] | null;
  /** The best reading, once it has stayed in doubt for a while. */
  offer: ImageReading | null;
  /** It has gone on long enough to suggest the shutter. */
  isSlow: boolean;
  addFrame(zone: Zone | null): void;
  /** Ends the scan with this reading, or with none. Only the first call counts. */
  capture(seen: ImageReading | null): void;
}

/** Follows the camera's frames, and captures by itself once two of them agree. */
export function useLiveScan(
  windowWidth: number,
  onCapture: (seen: ImageReading | null) => void,
): LiveScan {
  const { clock } = useServices();
  const today = useToday();
  const session = useMemo(() => createScanSession(today, windowWidth), [today, windowWidth]);
  const [shown, setShown] = useState({ hint: 'searching' as ScanHint, since: -Infinity });
  const [outline, setOutline] = useState<Point[] | null>(null);
  const [offer, setOffer] = useState<ImageReading | null>(null);
  const [isSlow, setIsSlow] = useState(false);
  // A ref, as the next frame can arrive before the next render.
  const isOver = useRef(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  function capture(seen: ImageReading | null): void {
    if (isOver.current) return;
    isOver.current = true;
    onCapture(seen);
  }

  function addFrame(zone: Zone | null): void {
    if (isOver.current) return;
    const time = clock.elapsedMs();
    const { hint, seen, shouldCapture, canOffer } = session.addFrame(zone, time);

    const mayChangeHint = time - shown.since >= SHORTEST_HINT_MS;
    if (hint !== shown.hint && mayChangeHint) setShown({ hint, since: time });
    if (zone || hint === 'searching') setOutline(zone?.outline ?? null);
    setOffer(canOffer ? seen : null);
    if (shouldCapture) capture(seen);
  }

  return { hint: shown.hint, outline, offer, isSlow, addFrame, capture };
}
