import { readShortestFirst } from './readShortestFirst';

function outline(length) {
  return [
    { x: 0, y: 0 },
    { x: length * 10, y: 0 },
    { x: length * 10, y: 10 },
    { x: 0, y: 10 },
  ];
}

async function lengthsRead(lengths, certainty) {
  const read = async () => ({ text: 'text', certainties: Array(4).fill(certainty) });
  const lines = await readShortestFirst(lengths.map(outline), read);
  return lines.map(({ box }) => box.width / 10);
}

it('reads a value, but not all of the terms above it', async () => {
  expect(await lengthsRead([...Array(60).fill(40), 5], 1)).toEqual([5, ...Array(12).fill(40)]);
});

it('gives up on a background of long, illegible lines', async () => {
  expect(await lengthsRead(Array(20).fill(20), 0.5)).toHaveLength(4);
});

it('does not give up over illegible specks', async () => {
  expect(await lengthsRead([...Array(20).fill(2), 15], 0.5)).toContain(15);
});
