import { findPrint } from './findPrint';

const PRINT = 'REPUBLIC OF ESTONIA IDENTITY CARD KALDA';
const view = (...lines) => ({ width: 1000, height: 1000, lines });
const line = (left, width, doubts = []) => ({
  text: PRINT,
  box: { left, top: 400, width, height: 100 },
  doubts,
});

it('looks once at a card that fills the photo', async () => {
  const look = jest.fn(async () => view(line(50, 900)));

  await findPrint(look);

  expect(look.mock.calls).toEqual([[0]]);
});

it('turns a photo whose print the engine doubts', async () => {
  const garbled = line(50, 900, [...[...PRINT].keys()]);

  const { rotation } = await findPrint(async (turn) =>
    view(turn === 180 ? line(50, 900) : garbled),
  );

  expect(rotation).toBe(180);
});

it('looks closer at a card that is small in the photo', async () => {
  const look = jest.fn(async () => view(line(400, 200)));

  await findPrint(look);

  expect(look).toHaveBeenLastCalledWith(0, expect.objectContaining({ left: 0.36, top: 0.36 }));
});
