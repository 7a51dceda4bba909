import { createCatchUp } from './catchUp';

const NO_SERVICES = {};
const nextTurn = () => new Promise(setImmediate);

it('runs the other steps when one fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const later = jest.fn();
  const failing = () => Promise.reject(new Error('no'));

  await createCatchUp([{ run: failing }, { run: later }], NO_SERVICES, jest.fn())('change');

  expect(later).toHaveBeenCalledTimes(1);
});

it('does not hold a step up behind one that waits for the network', async () => {
  const quick = jest.fn();
  const catchUp = createCatchUp(
    [{ run: () => new Promise(() => {}) }, { run: quick }],
    NO_SERVICES,
    jest.fn(),
  );

  catchUp('change');
  await nextTurn();
  catchUp('change');
  await nextTurn();

  expect(quick).toHaveBeenCalledTimes(2);
});

it('never starts a step that is still running', async () => {
  const run = jest.fn(() => new Promise(() => {}));
  const catchUp = createCatchUp([{ run }], NO_SERVICES, jest.fn());

  catchUp('launch');
  catchUp('change');
  await nextTurn();

  expect(run).toHaveBeenCalledTimes(1);
});

it('runs a step once more for all the changes made while it ran', async () => {
  let finish;
  const run = jest.fn().mockImplementationOnce(() => new Promise((resolve) => (finish = resolve)));
  const catchUp = createCatchUp([{ run }], NO_SERVICES, jest.fn());
  catchUp('change');
  await nextTurn();

  const laterChanges = [catchUp('change'), catchUp('change'), catchUp('change')];
  finish();
  await Promise.all(laterChanges);

  expect(run).toHaveBeenCalledTimes(2);
});
