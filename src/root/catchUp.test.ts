import { storeDocument, storeProfile } from '@test/builders';
import { createTestServices } from '@test/services';

import { createCatchUp } from './catchUp';

const nextTurn = () => new Promise(setImmediate);
const readDocuments = ({ database }) => database.all('SELECT id FROM documents');

let services;
beforeEach(async () => {
  services = await createTestServices();
});

it('runs the other steps when one fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const later = jest.fn();
  const failing = () => Promise.reject(new Error('no'));

  await createCatchUp([{ run: failing }, { run: later }], services, jest.fn())('change');

  expect(later).toHaveBeenCalledTimes(1);
});

it('does not hold a step up behind one that waits for the network', async () => {
  const quick = jest.fn();
  const catchUp = createCatchUp(
    [{ run: () => new Promise(() => {}) }, { run: quick }],
    services,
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
  const catchUp = createCatchUp([{ run }], services, jest.fn());

  catchUp('launch');
  catchUp('change');
  await nextTurn();

  expect(run).toHaveBeenCalledTimes(1);
});

it('runs a step once more for all the changes made while it ran', async () => {
  let finish;
  const run = jest.fn().mockImplementationOnce(() => new Promise((resolve) => (finish = resolve)));
  const catchUp = createCatchUp([{ run }], services, jest.fn());
  catchUp('change');
  await nextTurn();

  const laterChanges = [catchUp('change'), catchUp('change'), catchUp('change')];
  finish();
  await Promise.all(laterChanges);

  expect(run).toHaveBeenCalledTimes(2);
});

it('skips a step after a write to a table that it did not read', async () => {
  const run = jest.fn(readDocuments);
  const catchUp = createCatchUp([{ run }], services, jest.fn());
  await catchUp('launch');

  await storeProfile(services);
  await catchUp('write');

  expect(run).toHaveBeenCalledTimes(1);
});

it('runs a step after a write to a table that it read', async () => {
  const run = jest.fn(readDocuments);
  const catchUp = createCatchUp([{ run }], services, jest.fn());
  await catchUp('launch');

  await storeDocument(services);
  await catchUp('write');

  expect(run).toHaveBeenCalledTimes(2);
});

it('tries a failed step again after any write', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const run = jest.fn().mockRejectedValueOnce(new Error('no'));
  const catchUp = createCatchUp([{ run }], services, jest.fn());
  await catchUp('launch');

  await catchUp('write');

  expect(run).toHaveBeenCalledTimes(2);
});
