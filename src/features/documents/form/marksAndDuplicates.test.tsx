import { act, screen } from '@testing-library/react-native';

import { launchApp, pickDate, settle, tap, typeInto } from '@test/app';
import { storeDocument, storeProfile } from '@test/builders';
import { createTestServices } from '@test/services';

import { listDocuments, startReview } from '..';

const SCAN = { source: 'mrz', number: 'AB123456', surname: 'RAMAN', issuingCountry: 'CAN' };

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function review(values = {}, later?) {
  await launchApp(services);
  act(() => startReview({ values: { ...SCAN, ...values }, later }));
  await settle();
}

async function saved() {
  return (await listDocuments(services.database))[0];
}

describe('a field that failed its check', () => {
  const failed = { reviewMarks: { number: 'failed' } };

  it('stays marked when a character is typed and deleted', async () => {
    await review(failed);

    await typeInto('Document number', 'AB1234567');
    await typeInto('Document number', 'AB123456');
    await tap('Save');

    expect((await saved()).needsReview).toBe(true);
  });

  it('stays marked when the same date is picked', async () => {
    await review({ expiryDate: '2031-11-09', reviewMarks: { expiryDate: 'failed' } });

    await pickDate('Expiry date', '2031-11-09');
    await tap('Save');

    expect((await saved()).needsReview).toBe(true);
  });

  it('loses its mark once it is corrected', async () => {
    await review(failed);

    await typeInto('Document number', 'AB123457');

    expect(screen.queryByText(/check digit/)).toBeNull();
  });

  it('no longer needs review once it is confirmed, on a later day too', async () => {
    const { id } = await storeDocument(services, { ...failed, needsReview: true });
    await launchApp(services, `/document/${id}`);

    await tap('Review now');
    await tap('Document number is right');
    await tap('Save');

    expect((await saved()).needsReview).toBe(false);
  });
});

describe('a slower reading', () => {
  const cutOff = { givenNames: 'MAYA ANJ', reviewMarks: { givenNames: 'unsure' } };

  it('completes a name, and takes its mark away', async () => {
    await review(cutOff, Promise.resolve({ givenNames: 'MAYA ANJALI' }));

    await tap('Save');

    expect(await saved()).toMatchObject({ givenNames: 'MAYA ANJALI', needsReview: false });
  });

  it('marks the issue date that it suggests', async () => {
    await review(
      {},
      Promise.resolve({ issueDate: '2021-11-09', reviewMarks: { issueDate: 'suggested' } }),
    );

    expect(screen.getByText(/Taken from the printed page/)).toBeOnTheScreen();
  });

  it('leaves alone what was typed meanwhile', async () => {
    let finishReading;
    await review(cutOff, new Promise((resolve) => (finishReading = resolve)));
    await typeInto('Given names', 'Maya Anjana');

    await act(async () => finishReading({ givenNames: 'MAYA ANJALI' }));

    expect(screen.getByLabelText('Given names')).toHaveDisplayValue('Maya Anjana');
  });
});

describe('a duplicate', () => {
  let existing;

  beforeEach(async () => {
    existing = await storeDocument(services, { number: 'AB123456', expiryDate: '2031-11-09' });
  });

  it('updates the existing document when the user agrees', async () => {
    await review({ expiryDate: '2033-01-01' });

    await tap('Save');
    await tap('Update existing');

    expect(await listDocuments(services.database)).toMatchObject([
      { id: existing.id, expiryDate: '2033-01-01' },
    ]);
  });

  it('leaves out a change that is unticked', async () => {
    await review({ expiryDate: '2033-01-01', sex: 'F' });

    await tap('Save');
    await tap('Expiry date: 1 Jan 2033 (was 9 Nov 2031)', 'checkbox');
    await tap('Update existing');

    expect(await saved()).toMatchObject({ expiryDate: '2031-11-09', sex: 'F' });
  });

  it('goes to the profile that was chosen', async () => {
    const { id } = await storeProfile(services, { name: 'Theo' });
    await review();

    await tap('Theo', 'radio');
    await tap('Save');
    await tap('Update existing');

    expect((await saved()).profileId).toBe(id);
  });

  it('changes nothing when the user declines', async () => {
    await review({ expiryDate: '2033-01-01' });

    await tap('Save');
    await tap('Cancel');

    expect(await listDocuments(services.database)).toEqual([existing]);
  });
});
