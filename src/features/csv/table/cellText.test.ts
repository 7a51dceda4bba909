import { cellText } from './cellText';

it.each(['="007"', "'007"])('reads %s as a number with its zeros', (cell) => {
  expect(cellText(cell)).toBe('007');
});

it('keeps the apostrophe that begins a name', () => {
  expect(cellText("'t Hart")).toBe("'t Hart");
});

it('joins a wrapped name with a space', () => {
  expect(cellText('Zoë\nInés')).toBe('Zoë Inés');
});

it('drops the invisible marks of pasted text', () => {
  expect(cellText('\u200eZE000509\u200b')).toBe('ZE000509');
});
