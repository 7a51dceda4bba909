import { noStoreBilling } from './billing';

it('offers nothing to buy', () => {
  expect(noStoreBilling.canPurchase).toBe(false);
});

it.each(['getEntitlement', 'purchase', 'restore'])('does not grant Pro on %s', async (call) => {
  expect(await noStoreBilling[call]()).toEqual({ pro: false });
});
