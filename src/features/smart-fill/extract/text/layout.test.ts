import { rowUnder, tidyLines } from './layout';

const line = (text, top, height) => ({ text, box: { left: 0, top, width: 200, height } });

it('does not look past a small label to the large value under it', () => {
  const lines = [line('DNI', 0, 20), line('APELLIDOS', 70, 20), line('MUÑOZ', 100, 50)];

  expect(rowUnder(lines[0], lines)).toEqual([]);
});

it('drops the huge letters that OCR sees in a portrait', () => {
  const lines = [line('Surname', 0, 20), line('CO', 10, 170), line('NG', 30, 30)];

  expect(tidyLines(lines).map(({ text }) => text)).toEqual(['Surname', 'NG']);
});
