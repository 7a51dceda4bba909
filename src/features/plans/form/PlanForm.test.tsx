import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { launchApp, pickDate, tap, typeInto } from '@test/app';
import { storeDocument } from '@test/builders';
import { someSteps, storeFullPlan } from '@test/planBuilders';
import { createTestServices, type TestServices } from '@test/services';

import { MEGABYTE } from '../../attachments/utils/fileSizes';
import { listFullPlans } from '../services/fullPlans';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function save() {
  await tap('Save');
  return (await listFullPlans(services.database))[0];
}

async function savedSteps() {
  return (await save()).steps.map((step) => step.text);
}

async function editPlanOf(stepCount: number) {
  const plan = await storeFullPlan(services, { steps: someSteps(stepCount) });
  await launchApp(services, `/plan/${plan.id}/edit`);
}

describe('a new plan', () => {
  it('is saved with every field', async () => {
    await launchApp(services, '/plan/new');
    await typeInto('Title', 'Visa for Japan');
    await pickDate('Target date', '2027-03-01');
    await pickDate('Reminder date', '2027-02-01');
    await tap('Add a step');
    await typeInto('Step 1', 'Book flights');
    await typeInto('Notes', 'Counter 4');
    await services.tempFiles.willPick('letter.pdf', Uint8Array.of(1, 2, 3));
    await tap('Add a file');

    expect(await save()).toMatchObject({
      kind: 'standalone',
      title: 'Visa for Japan',
      targetDate: '2027-03-01',
      remindAt: '2027-02-01',
      steps: [{ text: 'Book flights' }],
      notes: 'Counter 4',
      attachments: [{ name: 'letter.pdf', sizeBytes: 3 }],
    });
  });

  it('names what is missing beside each field', async () => {
    await storeDocument(services);
    await launchApp(services, '/plan/new');

    await tap('Save');

    expect(screen.getByText('Enter a title')).toBeOnTheScreen();
    expect(screen.getByText('Pick the document to renew')).toBeOnTheScreen();
  });

  it('asks before what was typed is thrown away', async () => {
    await launchApp(services, '/plan/new');
    await typeInto('Title', 'Visa for Japan');

    await tap('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('starts blank from a link with a deleted document and a bad date', async () => {
    await launchApp(services, '/plan/new?documentId=deleted&neededBy=soon');

    expect(screen.getByRole('button', { name: 'Target date, Not set' })).toBeOnTheScreen();
  });
});

describe('a renewal', () => {
  it('starts from its document, which then lists it', async () => {
    const passport = await storeDocument(services, { expiryDate: '2031-11-09' });
    await launchApp(services, `/document/${passport.id}`);

    await tap(/^Plan renewal/);
    await tap('Save');
    await tap('Back');

    const card = screen.getByTestId('plan-card');
    expect(card).toHaveTextContent(/Renew passport.*0\/5 steps.*By 9 May 2031/);
  });

  it('takes the checklist of the document picked last', async () => {
    await storeDocument(services, { type: 'passport' });
    await storeDocument(services, { type: 'id_card' });
    await launchApp(services, '/plan/new');

    await tap(/^Document,/);
    await tap(/^Passport · Canada/, 'radio');
    await tap(/^Document,/);
    await tap(/^ID card · Canada/, 'radio');

    expect(await savedSteps()).toContain('Collect the new card');
  });

  it('keeps the title and steps typed before a document is picked', async () => {
    await storeDocument(services);
    await launchApp(services, '/plan/new');
    await typeInto('Title', 'Before the summer');
    await tap('Add a step');
    await typeInto('Step 1', 'Find a guarantor');

    await tap(/^Document,/);
    await tap(/^Passport · Canada/, 'radio');

    expect(await save()).toMatchObject({
      title: 'Before the summer',
      steps: [{ text: 'Find a guarantor' }],
      targetDate: '2031-05-09',
    });
  });
});

describe('a step', () => {
  it('is reworded', async () => {
    await editPlanOf(2);

    await typeInto('Step 2', 'Pay the fee');

    expect(await savedSteps()).toEqual(['Task 1', 'Pay the fee']);
  });

  it('is removed', async () => {
    await editPlanOf(3);

    await tap('Remove step 2');

    expect(await savedSteps()).toEqual(['Task 1', 'Task 3']);
  });

  it('is moved with a button, and a screen reader hears its new place', async () => {
    await editPlanOf(3);
    await tap('Reorder');

    await tap('Move up: Task 3');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Now step 2 of 3');
    expect(await savedSteps()).toEqual(['Task 1', 'Task 3', 'Task 2']);
  });

  it('is shown but cannot be typed in past the fifth, without Pro', async () => {
    await editPlanOf(6);

    expect(screen.getByText('Task 6')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Step 6')).toBeNull();
  });
});

describe('the Paywall opens, and what was typed stays,', () => {
  async function expectPaywallThenNotes(reason: RegExp, notes: string) {
    expect(screen.getByText(reason)).toBeOnTheScreen();
    await tap('Back');
    expect(screen.getByDisplayValue(notes)).toBeOnTheScreen();
  }

  it('at a sixth step', async () => {
    await editPlanOf(5);
    await typeInto('Notes', 'Counter 4');

    await tap('Add a step');

    await expectPaywallThenNotes(/the 5 steps/, 'Counter 4');
  });

  it('at a file over 10 MB', async () => {
    await editPlanOf(0);
    await typeInto('Notes', 'Counter 4');
    await services.tempFiles.willPick('scan.pdf', new Uint8Array(11 * MEGABYTE));

    await tap('Add a file');

    await expectPaywallThenNotes(/over Free’s 10 MB/, 'Counter 4');
  });

  it('at choosing a second standalone plan', async () => {
    await storeDocument(services);
    await storeFullPlan(services);
    await launchApp(services, '/plan/new');
    await typeInto('Notes', 'Counter 4');

    await tap('Standalone', 'radio');

    await expectPaywallThenNotes(/the one standalone plan/, 'Counter 4');
  });
});
