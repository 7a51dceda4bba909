import { TODAY, zoneLines } from '@test/mrz/zones';

import { readMrz } from './readMrz';

const [NAME_LINE, DATA_LINE] = zoneLines('TD3');
const read = (...frames) => readMrz(frames, TODAY);
const speckled = (lines) => lines.map((line) => `| ${line} ee`);

describe('one speckled frame', () => {
  it('leaves the number and dates unsure, although their checks hold', () => {
    expect(read(speckled([NAME_LINE, DATA_LINE])).unsureFields).toEqual(
      expect.arrayContaining(['number', 'birthDate', 'expiryDate']),
    );
  });

  it('is trusted when the print bears every field out', () => {
    const print = ['GK4827319', 'MACALLUM', 'IONA MAY', '01.08.1988', '14.03.2031'];

    expect(read([...print, ...speckled([NAME_LINE, DATA_LINE])]).needsReview).toBe(false);
  });

  it('leaves a name unsure, although it looks well formed', () => {
    const lines = [NAME_LINE.replace('IONA<', 'IONAS'), DATA_LINE];

    expect(read(speckled(lines)).unsureFields).toContain('givenNames');
  });

  it('leaves a visa’s issuer unsure', () => {
    expect(read(speckled(zoneLines('MRV-A'))).unsureFields).toContain('issuingCountry');
  });
});

it('is unsure of a number read with 8 when the print looks more like S', () => {
  const lines = zoneLines('MRV-A', { number: 'S46522527' }).map((line) =>
    line.replace('S46', '846'),
  );

  expect(read(['546522527', ...lines]).unsureFields).toEqual(['number']);
});

it('marks a number whose check digit no frame shows, although the print agrees', () => {
  const [nameLine, dataLine] = zoneLines('MRV-B', { number: 'B0G43HD8R' });
  const frame = ['BOG43HD8R', nameLine, dataLine.replace('B0G43HD8R9', 'BOG43HD8RI')];
  const { failedFields, unsureFields } = read(frame, frame);

  expect([...failedFields, ...unsureFields]).toEqual(['number']);
});

it('is unsure of a name that one printed word bears out against two frames', () => {
  const [misread, right] = ['KAVIER', 'XAVIER'].map((givenNames) =>
    zoneLines('TD3', { givenNames }),
  );

  expect(read(['KAVIER', ...misread], right, right).unsureFields).toContain('givenNames');
});

it('is unsure of a name that only two frames in four show', () => {
  const [whole, nameless] = [speckled([NAME_LINE, DATA_LINE]), [DATA_LINE]];

  expect(read(whole, whole, nameless, nameless).unsureFields).toEqual(['surname', 'givenNames']);
});

it('is unsure of the issuer and surname when the start of their line is hidden', () => {
  const [nameLine, dataLine] = zoneLines('TD3', { surname: 'OKONBELE' });
  const frame = [nameLine.slice('P<CANOKO'.length), dataLine];

  expect(read(frame, frame).unsureFields).toEqual(
    expect.arrayContaining(['issuingCountry', 'surname']),
  );
});

it('fails nothing when noisy frames show 1 for I in the optional data', () => {
  const frame = speckled(zoneLines('TD2', {}, 'XI39858')).map((line) => line.replace('XI', 'X1'));

  expect(read(frame, frame).failedFields).toEqual([]);
});

it('does not take a mark beside the page for the number’s first digit', () => {
  const [nameLine, dataLine] = zoneLines('MRV-B', { number: '518206437' });

  expect(read([nameLine, `4 ${dataLine}`]).fields.number).toBe('518206437');
});
