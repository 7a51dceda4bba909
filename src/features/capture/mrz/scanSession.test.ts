import badCheckFrames from '@test/cases/mrz/bad-check-frames.json';
import { laidOut } from '@test/mrz/frames';
import { HOLDER, TODAY, zoneLines } from '@test/mrz/zones';

import { createScanSession } from './scanSession';

const PASSPORT = zoneLines('TD3');
const BAD_CHECK = PASSPORT.map((line) => line.replace('GK4827319', 'GK4827314'));

const frameOf = (rows, placing) => ({ lines: laidOut(rows, placing), width: 1080, height: 1920 });

/** The state after frames that come a second apart. */
function scan(...frames) {
  const session = createScanSession(TODAY);
  return frames.map((frame, index) => session.addFrame(frame, index * 1000)).at(-1);
}

/** Distinct frames of a page that is held almost still. */
const steady = (rows, count) =>
  Array.from({ length: count }, (_, index) => frameOf(rows, { left: 50 + index }));

it('keeps searching while no zone is in view', () => {
  expect(scan(frameOf(['BOARDING PASS']))).toMatchObject({ hint: 'searching', reading: null });
});

it('asks to move closer when the zone spans a third of the frame', () => {
  expect(scan(frameOf(PASSPORT, { characterWidth: 8 })).hint).toBe('moveCloser');
});

it('asks to hold still when the zone jumps between frames', () => {
  expect(scan(frameOf(PASSPORT, { left: 50 }), frameOf(PASSPORT, { left: 150 })).hint).toBe(
    'holdStill',
  );
});

it('settles on the second frame that agrees', () => {
  expect(scan(...steady(PASSPORT, 2))).toMatchObject({
    isSettled: true,
    reading: { fields: HOLDER },
  });
});

it('settles on one frame whose print bears the names and number out', () => {
  expect(scan(frameOf(['GK4827319', 'MACALLUM', 'IONA MAY', ...PASSPORT])).isSettled).toBe(true);
});

it('waits for a second frame when the print shows the names but not the number', () => {
  expect(scan(frameOf(['MACALLUM', 'IONA MAY', ...PASSPORT])).isSettled).toBe(false);
});

it('does not count a repeated result as another frame', () => {
  expect(scan(frameOf(PASSPORT), frameOf(PASSPORT), frameOf(PASSPORT)).isSettled).toBe(false);
});

it('puts split lines together by where they stand', () => {
  const lines = [
    ...laidOut(
      PASSPORT.map((line) => line.slice(9)),
      { left: 230 },
    ),
    ...laidOut(PASSPORT.map((line) => line.slice(0, 9))).reverse(),
  ];

  expect(scan({ lines, width: 1080, height: 1920 }).reading.fields).toMatchObject(HOLDER);
});

it('reads a zone that runs down the frame', () => {
  const lines = PASSPORT.map((text, row) => ({
    text,
    box: { left: 200 - row * 50, top: 100, width: 30, height: 880 },
  }));

  expect(scan({ lines, width: 1080, height: 1920 })).toMatchObject({
    hint: 'reading',
    reading: { fields: HOLDER },
  });
});

it('holds back a reading with a failed check at first', () => {
  expect(scan(...steady(BAD_CHECK, 3))).toMatchObject({ isSettled: false, canOffer: false });
});

it('offers a reading with a failed check after three seconds', () => {
  expect(scan(...steady(BAD_CHECK, 4))).toMatchObject({
    canOffer: true,
    reading: { failedFields: ['number'] },
  });
});

it.each(badCheckFrames.map((_, index) => index + 1))(
  'fails a number with a wrong check digit after %i real frames',
  (count) => {
    const frames = badCheckFrames.slice(0, count).map((rows, left) => frameOf(rows, { left }));

    expect(scan(...frames).reading).toMatchObject({
      fields: { number: 'BGYDOT954' },
      failedFields: ['number'],
    });
  },
);

it('starts afresh when another document comes into view', () => {
  const twin = zoneLines('TD3', { number: 'GK4827320', givenNames: 'MORAG' });

  expect(scan(...steady(PASSPORT, 6), frameOf(twin))).toMatchObject({
    reading: { fields: { number: 'GK4827320', givenNames: 'MORAG' } },
    isSettled: false,
    canOffer: false,
  });
});

it('does not take a look-alike in the number for another document', () => {
  const misread = PASSPORT.map((line) => line.replace('GK48', '6K48'));

  expect(scan(...steady(PASSPORT, 3), frameOf(misread)).reading.fields.number).toBe('GK4827319');
});

it('keeps its reading through a moment without the zone', () => {
  expect(scan(frameOf(PASSPORT), frameOf([])).reading.fields).toMatchObject(HOLDER);
});

it('forgets a document that has been out of view for three seconds', () => {
  expect(scan(frameOf(BAD_CHECK), ...steady([], 3))).toMatchObject({
    reading: null,
    canOffer: false,
  });
});
