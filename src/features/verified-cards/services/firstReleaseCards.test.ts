import { keepRead } from '@/features/chip/services/keepRead';
import { CHIP_SCENARIOS } from '@dev/chip';
import { storeFirstReleaseCard, voidReasonOf } from '@test/chip/cards';
import { goodReadOf } from '@test/chip/wallet';
import { createTestServices } from '@test/services';

import { issueCard, openCard } from './cardStorage';

let services;
let passport;

beforeEach(async () => {
  services = await createTestServices({ pro: true });
});

describe('a card from a chip that gave no answer', () => {
  beforeEach(async () => {
    passport = await storeFirstReleaseCard(services, { originalChip: 'notChecked' });
  });

  it('opens as void', async () => {
    expect(await voidReasonOf(services, passport)).toBe('notProved');
  });

  it('is not issued again from the same read', async () => {
    await expect(issueCard(services, passport.id)).rejects.toThrow('has to be read first');
  });

  it('is issued again after a read in which the chip proves itself', async () => {
    await keepRead(services, await goodReadOf(services, passport));

    await issueCard(services, passport.id);

    expect(await voidReasonOf(services, passport)).toBeNull();
  });
});

describe('a card that missed an offer of Chip Authentication', () => {
  const { behaviour } = CHIP_SCENARIOS.chipAuthentication;

  beforeEach(async () => {
    passport = await storeFirstReleaseCard(services, { behaviour, originalChip: 'notOffered' });
  });

  it('holds, and no longer says that there is no offer', async () => {
    expect(await openCard(services, passport.id)).toMatchObject({
      voidReason: null,
      facts: { originalChip: 'notTried' },
    });
  });

  it('is not issued again until the chip is asked for its proof', async () => {
    await expect(issueCard(services, passport.id)).rejects.toThrow('Read the chip again');
  });

  it('holds after a new read, and may then gain “Original chip”', async () => {
    await keepRead(services, await goodReadOf(services, passport, behaviour));

    expect(await openCard(services, passport.id)).toMatchObject({
      voidReason: null,
      mayGain: 'originalChip',
    });
  });
});

it('still says that a passport without DG14 or DG15 makes no offer', async () => {
  const card = { behaviour: { chipKey: null }, originalChip: 'notOffered' };
  passport = await storeFirstReleaseCard(services, card);

  expect((await openCard(services, passport.id)).facts.originalChip).toBe('notOffered');
});

it('shows 1925 where 2025 was guessed', async () => {
  passport = await storeFirstReleaseCard(services, {
    record: { birthDate: '1925-03-04' },
    holder: { birthDate: '2025-03-04' },
    originalChip: 'passed',
  });

  expect(await openCard(services, passport.id)).toMatchObject({
    voidReason: null,
    facts: { holder: { birthDate: '1925-03-04' } },
  });
});
