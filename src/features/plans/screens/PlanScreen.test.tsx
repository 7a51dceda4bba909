import { screen } from '@testing-library/react-native';

import { launchApp, tap, typeInto } from '@test/app';
import { someAttachments, someSteps, storeFullPlan } from '@test/planBuilders';
import { createTestServices, type TestServices } from '@test/services';

import type { FullPlan } from '../types';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function openPlan(changes: Partial<FullPlan> = {}, query = '') {
  const plan = await storeFullPlan(services, changes);
  await launchApp(services, `/plan/${plan.id}${query}`);
}

describe('a step', () => {
  it('counts towards the progress once ticked', async () => {
    await openPlan({ steps: someSteps(3) });

    await tap('Task 2', 'checkbox');

    expect(screen.getByRole('heading', { name: '1/3 steps' })).toBeOnTheScreen();
  });

  it('shows its tick before the database has answered', async () => {
    await openPlan({ steps: someSteps(1) });
    jest.spyOn(services.database, 'transaction').mockReturnValue(new Promise(() => undefined));

    await tap('Task 1', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Task 1' })).toBeChecked();
  });

  it('loses its tick, with the reason, when it cannot be saved', async () => {
    await openPlan({ steps: someSteps(1) });
    jest.spyOn(services.database, 'transaction').mockRejectedValueOnce(new Error('disk is full'));

    await tap('Task 1', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Task 1' })).not.toBeChecked();
    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  });

  it('is added without opening the editor', async () => {
    await openPlan();

    await typeInto('Add a step', 'Book photos');
    await tap('Add');

    expect(screen.getByRole('checkbox', { name: 'Book photos' })).toBeOnTheScreen();
  });

  it('stays typed when it is the sixth and opens the Paywall', async () => {
    await openPlan({ steps: someSteps(5) });
    await typeInto('Add a step', 'Book photos');

    await tap('Add');
    expect(screen.getByText(/the 5 steps that a Free plan holds/)).toBeOnTheScreen();
    await tap('Back');

    expect(screen.getByDisplayValue('Book photos')).toBeOnTheScreen();
  });
});

describe('an attachment', () => {
  it('opens through the share sheet when the app cannot show it', async () => {
    await openPlan();
    await services.tempFiles.willPick('letter.doc', Uint8Array.of(1, 2, 3), 'application/msword');
    await tap('Add a file');

    await tap('Open letter.doc');

    expect(services.system.sharedFiles).toMatchObject([{ mime: 'application/msword' }]);
  });

  it('opens in the app, with no plain copy, when it is a photo', async () => {
    await openPlan();
    services.photos.willPick(Uint8Array.of(1, 2, 3));
    await tap('Add a photo');

    await tap('Open Photo 1.jpg');

    expect(screen.getByRole('heading', { name: 'Photo 1.jpg' })).toBeOnTheScreen();
    expect(services.tempFiles.stored.size).toBe(0);
  });

  it('leaves the disk when it is removed', async () => {
    await openPlan();
    await services.tempFiles.willPick('letter.pdf', Uint8Array.of(1, 2, 3));
    await tap('Add a file');

    await tap('Remove letter.pdf');
    await tap('Remove');

    expect(await services.files.list()).toEqual([]);
  });

  it('opens the Paywall when it would be the third', async () => {
    await openPlan({ attachments: someAttachments(2) });

    await tap('Add a photo');

    expect(screen.getByText(/the 2 attachments that a Free plan holds/)).toBeOnTheScreen();
  });
});

it.each([
  ['open', 'Mark as done', 'Done'],
  ['open', 'Archive', 'Archived'],
  ['archived', 'Reopen', 'Open'],
] as const)('stamps an %s plan after "%s" as %s', async (status, action, stamp) => {
  await openPlan({ status });

  await tap(action);

  expect(screen.getByRole('img', { name: stamp })).toBeOnTheScreen();
});

it('leaves the list when it is deleted', async () => {
  await storeFullPlan(services);
  await launchApp(services, '/plans');
  await tap(/Visa for Japan/);

  await tap('Delete');
  await tap('Delete');

  expect(screen.getByText('Plan the paperwork')).toBeOnTheScreen();
});

it('offers to move its target to the date that a trip needs', async () => {
  await openPlan({ targetDate: '2027-06-01' }, '?neededBy=2027-03-01');

  await tap('Use this date');

  expect(screen.getByText('Target date 1 Mar 2027')).toBeOnTheScreen();
});

it('shows a plan past the cap as read-only', async () => {
  await storeFullPlan(services);

  await openPlan({ notes: 'Counter 4' });

  expect(screen.getByText('Read-only')).toBeOnTheScreen();
  expect(screen.getByText('Counter 4')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

it('says so when a link names a deleted plan', async () => {
  await launchApp(services, '/plan/deleted');

  expect(screen.getByText('This plan has been deleted.')).toBeOnTheScreen();
});
