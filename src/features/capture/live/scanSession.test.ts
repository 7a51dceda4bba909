import { drawZone } from '@test/mrz/drawZone';
import { HOLDER, TODAY, zoneLines } from '@test/mrz/zones';

import { createFrameReader } from './frameReader';
import { createScanSession } from './scanSession';

const FRAMING = { view: { width: 450, height: 300 }, window: { width: 400, height: 280 } };
const PASSPORT = zoneLines('TD3');
const withGlareOn = (word) => PASSPORT.map((line) => line.replace(word, '*'.repeat(word.length)));

/** Gives a function that shows the session one more frame. */
function startScanning() {
  const readFrame = createFrameReader(FRAMING);
  const session = createScanSession(TODAY, FRAMING.window.width);
  let time = 0;
  return (lines, { afterMs = 150, ...pose } = {}) => {
    time += afterMs;
    return session.addFrame(readFrame(drawZone(lines, pose)), time);
  };
}

let show;
beforeEach(() => {
  show = startScanning();
});

it('does not capture on one frame', () => {
  expect(show(PASSPORT).shouldCapture).toBe(false);
});

it('captures once two frames agree', () => {
  show(PASSPORT);

  expect(show(PASSPORT, { shiftX: 5 })).toMatchObject({
    shouldCapture: true,
    seen: { reading: { fields: HOLDER } },
  });
});

it('starts afresh with a twin’s passport', () => {
  const twin = { givenNames: 'ISLA MAY', number: 'GK4827320' };
  show(PASSPORT);

  expect(show(zoneLines('TD3', twin))).toMatchObject({
    shouldCapture: false,
    seen: { reading: { fields: twin, needsReview: false } },
  });
});

it('waits while two frames differ in one letter', () => {
  show(PASSPORT);

  expect(show(zoneLines('TD3', { givenNames: 'IOMA MAY' })).shouldCapture).toBe(false);
});

it('says "Hold still", and waits, when the zone jumps by 40 of its 720 pixels', () => {
  show(PASSPORT);

  expect(show(PASSPORT, { shiftY: 40 })).toMatchObject({ hint: 'holdStill', shouldCapture: false });
});

it('says "Move closer" by the second frame of a zone that spans a third of the window', () => {
  show(PASSPORT, { pitch: 7 });

  expect(show(PASSPORT, { pitch: 7 }).hint).toBe('moveCloser');
});

describe('with glare on the name', () => {
  beforeEach(() => {
    show(withGlareOn('IONA'));
  });

  it('says so, and waits', () => {
    expect(show(withGlareOn('IONA'))).toMatchObject({
      hint: 'glare',
      shouldCapture: false,
      canOffer: false,
    });
  });

  it('reads the whole name once the glare has moved along it', () => {
    expect(show(withGlareOn('MACA'))).toMatchObject({
      shouldCapture: true,
      seen: { reading: { fields: HOLDER } },
    });
  });

  it('offers the marked reading after 3 seconds', () => {
    show(withGlareOn('IONA'), { afterMs: 1500 });

    expect(show(withGlareOn('IONA'), { afterMs: 1500 })).toMatchObject({
      canOffer: true,
      seen: { reading: { needsReview: true } },
    });
  });
});

it('forgets a document that has been out of view for 3 seconds', () => {
  show(PASSPORT);

  expect(show([], { afterMs: 3000 })).toMatchObject({ hint: 'searching', seen: null });
});

it('outlines the zone in the view’s points', () => {
  const [topLeft, , bottomRight] = show(PASSPORT).seen.outline;

  expect([topLeft.x, bottomRight.x].map(Math.round)).toEqual([45, 405]);
});
