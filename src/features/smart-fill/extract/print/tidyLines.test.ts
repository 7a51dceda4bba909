import { tidyLines } from './tidyLines';

const line = (text, top, height) => ({ text, box: { left: 0, top, width: 200, height } });

it('drops an overprint that runs across the card at a slant', () => {
  const overprint = { ...line('SPECIMEN', 20, 30), tilt: -0.5 };

  const lines = tidyLines([line('Surname', 0, 20), overprint, line('ROSSI', 30, 30)]);

  expect(lines.map(({ text }) => text)).toEqual(['Surname', 'ROSSI']);
});

it('puts the two ends of a row level again on a card tilted by 10°', () => {
  const tilt = Math.PI / 18;
  const at = (text, x) => ({
    text,
    tilt,
    box: { left: x, top: x * Math.tan(tilt), width: 100, height: 20 },
  });

  const [first, second] = tidyLines([at('Surname', 0), at('ROSSI', 600)]);

  expect(second.box.top).toBeCloseTo(first.box.top);
});

it('drops the huge letters that OCR sees in a portrait', () => {
  const lines = [line('Surname', 0, 20), line('CO', 10, 170), line('NG', 30, 30)];

  expect(tidyLines(lines).map(({ text }) => text)).toEqual(['Surname', 'NG']);
});

it('joins a name that OCR broke at its space', () => {
  const rest = { text: 'MARIA', box: { left: 208, top: 0, width: 100, height: 30 } };

  expect(tidyLines([rest, line('ANNA', 0, 30)])).toMatchObject([{ text: 'ANNA MARIA' }]);
});

it('doubts the end of a line that runs into an overprint', () => {
  const overprint = {
    text: 'SPECIMEN',
    box: { left: 190, top: 0, width: 400, height: 80 },
    tilt: -0.35,
  };

  const lines = tidyLines([line('Number', 0, 20), overprint, line('B072RRE2', 100, 30)]);

  expect(lines.map(({ doubts }) => doubts)).toEqual([[], [7]]);
});
