import type { IsoDate } from '@/lib/dates';
import type { Box } from '@/lib/services/photos';
import type { TextLine } from '@/lib/services/textRecognizer';

import { misreadCost } from './align';
import { findZoneBox, middleOf, toRows } from './geometry';
import { COST } from './lookAlikes';
import { MAX_FRAMES, type MrzReading, readMrz } from './readMrz';

/** A reading that has not settled after this long is offered as it is. */
const OFFER_AFTER_MS = 3000;
const FORGET_AFTER_MS = 3000;

// A zone narrower than this share of the frame's shorter side has too few pixels a character.
const MIN_ZONE_SHARE = 0.55;
// In zone widths from one frame to the next.
const MAX_STEADY_SHIFT = 0.03;

export interface ScanFrame {
  lines: TextLine[];
  /** The upright frame's size, in the pixels of the lines' boxes. */
  width: number;
  height: number;
}

/** `reading`: the zone is near enough and steady. */
export type ScanHint = 'searching' | 'moveCloser' | 'holdStill' | 'reading';

export interface ScanState {
  hint: ScanHint;
  /** The best reading so far of the document last in view. */
  reading: MrzReading | null;
  /** Capture now, without asking. */
  isSettled: boolean;
  /** The reading is slow to settle: let the user take it as it is. */
  canOffer: boolean;
}

export interface ScanSession {
  /** `time` is in milliseconds, on any clock. */
  addFrame(frame: ScanFrame, time: number): ScanState;
}

function hintFor(zone: Box | null, previous: Box | null, frame: ScanFrame): ScanHint {
  if (!zone) return 'searching';
  const span = Math.max(zone.width, zone.height);
  if (span < Math.min(frame.width, frame.height) * MIN_ZONE_SHARE) return 'moveCloser';
  if (!previous) return 'reading';
  const [from, to] = [middleOf(previous), middleOf(zone)];
  const shift = Math.hypot(to.x - from.x, to.y - from.y);
  return shift > span * MAX_STEADY_SHIFT ? 'holdStill' : 'reading';
}

/** Two readings differ, by more than a look-alike, in a field whose check digit holds in both. */
function areDifferentDocuments(first: MrzReading, second: MrzReading): boolean {
  return (['number', 'birthDate', 'expiryDate'] as const).some((field) => {
    if (first.failedFields.includes(field) || second.failedFields.includes(field)) return false;
    const [one, other] = [first.fields[field], second.fields[field]];
    if (!one || !other || one === other) return false;
    return field !== 'number' || misreadCost(one, other) >= COST.loose;
  });
}

function showsAnotherDocument(rows: string[], reading: MrzReading, today: IsoDate): boolean {
  // Most frames repeat the number and dates exactly, which saves reading them alone.
  const text = rows.join('').replace(/ /g, '');
  const dataLines = reading.mrzRaw.split('\n').filter((line) => /\d/.test(line));
  if (dataLines.every((line) => text.includes(line.replace(/<+\d{0,2}$/, '')))) return false;

  const alone = readMrz([rows], today);
  return alone !== null && areDifferentDocuments(reading, alone);
}

/** Gathers the live camera's frames of one document after another. */
export function createScanSession(today: IsoDate): ScanSession {
  let frames: string[][] = [];
  let reading: MrzReading | null = null;
  let firstReadAt = 0;
  let lastInViewAt = 0;
  let hint: ScanHint = 'searching';
  let lastZone: Box | null = null;
  let lastLines = '';

  function startAfresh(): void {
    frames = [];
    reading = null;
  }

  function gather(rows: string[], time: number): void {
    if (reading && showsAnotherDocument(rows, reading, today)) startAfresh();
    if (!reading) firstReadAt = time;
    frames = [...frames, rows].slice(-MAX_FRAMES);
    reading = readMrz(frames, today) ?? reading;
  }

  function look(frame: ScanFrame, time: number): void {
    const rows = toRows(frame.lines);
    const zone = findZoneBox(rows);
    hint = hintFor(zone, lastZone, frame);
    lastZone = zone;
    const texts = rows.map(({ text }) => text);
    if (zone) gather(texts, time);
  }

  return {
    addFrame(frame, time) {
      // The recogniser repeats its last result, boxes and all, until it has a new one.
      const lines = JSON.stringify(frame.lines);
      if (lines !== lastLines) look(frame, time);
      lastLines = lines;
      if (lastZone) lastInViewAt = time;
      if (time - lastInViewAt >= FORGET_AFTER_MS) startAfresh();

      const isSettled = reading?.isSettled ?? false;
      const canOffer = reading !== null && !isSettled && time - firstReadAt >= OFFER_AFTER_MS;
      return { hint, reading, isSettled, canOffer };
    },
  };
}
