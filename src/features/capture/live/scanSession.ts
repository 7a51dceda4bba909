import type { IsoDate } from '@/lib/dates';
import { distanceBetween } from '@/lib/textLines';

import { combineZones, showOneDocument } from './combineZones';
import { cellsInGlare } from '../mrz/partlyHidden';
import type { Zone } from '../mrz/pixels/fitLayout';
import { UNREADABLE } from '../mrz/pixels/network';
import { type ImageReading, readZone } from '../mrz/readZone';

const COMBINED_FRAMES = 3;
const OFFER_AFTER_MS = 3000;
const FORGET_AFTER_MS = 3000;
// One search in a frame can miss a zone that has not moved.
const STILL_IN_VIEW_MS = 400;
const MIN_SHARE_OF_WINDOW = 0.55;
// In zone widths from one frame to the next.
const MAX_STEADY_SHIFT = 0.04;

/** `reading`: the zone is near enough, steady and free of glare. */
export type ScanHint = 'searching' | 'moveCloser' | 'holdStill' | 'glare' | 'reading';

export interface ScanState {
  hint: ScanHint;
  /** What the latest frames together show of the document last in view. */
  seen: ImageReading | null;
  /** Two frames agree, and a photo taken now would be a good one. */
  shouldCapture: boolean;
  /** That is slow in coming, so let the user take the reading as it is. */
  canOffer: boolean;
}

export interface ScanSession {
  /** `time` is in milliseconds, on any clock. */
  addFrame(zone: Zone | null, time: number): ScanState;
}

function hasGlare(zone: Zone): boolean {
  return cellsInGlare(zone).some(({ probabilities }) => probabilities[UNREADABLE] > 0.1);
}

function hintFor([zone, previous = zone]: Zone[], windowWidth: number): ScanHint {
  const width = distanceBetween(zone.outline[0], zone.outline[1]);
  if (width < windowWidth * MIN_SHARE_OF_WINDOW) return 'moveCloser';
  const shift = distanceBetween(zone.outline[0], previous.outline[0]);
  if (shift > width * MAX_STEADY_SHIFT) return 'holdStill';
  return hasGlare(zone) ? 'glare' : 'reading';
}

/** Gathers the live camera's frames of one document after another. */
export function createScanSession(today: IsoDate, windowWidth: number): ScanSession {
  let zones: Zone[] = [];
  let seen: ImageReading | null = null;
  let firstSeenAt = 0;
  let lastSeenAt = -Infinity;

  return {
    addFrame(zone, time) {
      if (time - lastSeenAt >= FORGET_AFTER_MS) [zones, seen] = [[], null];
      if (zone) {
        const earlier = zones.filter((other) => showOneDocument(zone, other));
        if (earlier.length === 0) firstSeenAt = time;
        lastSeenAt = time;
        zones = [zone, ...earlier].slice(0, COMBINED_FRAMES);
        seen = readZone(combineZones(zones), today);
      }

      const isInView = time - lastSeenAt <= STILL_IN_VIEW_MS;
      const hint = isInView ? hintFor(zones, windowWidth) : 'searching';
      const isWellHeld = hint === 'reading' || hint === 'glare';
      const shouldCapture = zones.length > 1 && isWellHeld && (seen?.isClear ?? false);
      const canOffer = seen !== null && !shouldCapture && time - firstSeenAt >= OFFER_AFTER_MS;
      return { hint, seen, shouldCapture, canOffer };
    },
  };
}
