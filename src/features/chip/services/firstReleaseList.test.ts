import { createHash } from 'node:crypto';

import { testIssuerCertificate } from '@dev/chip';
import { aDocument } from '@test/builders';
import { goodReadOf, importTestIssuers } from '@test/chip/wallet';
import { UNTIDY_WALLET } from '@test/releases/untidyWallet';
import { BOTH_WAYS } from '@test/releases/version6';

const GERMAN_LIST = {
  masterLists: [
    {
      id: 'current',
      signer: JSON.stringify({ commonName: 'List signer', organisation: '', country: 'DEU' }),
      signedOn: null,
      authorityFingerprint: createHash('sha256').update(testIssuerCertificate('DEU')).digest('hex'),
      certificateCounts: JSON.stringify({ DEU: 1, CAN: 1 }),
      importedAt: '2027-01-02T12:00:00.000Z',
    },
  ],
  issuerCertificates: ['DEU', 'CAN'].map((country) => ({
    country,
    listId: 'current',
    certificates: JSON.stringify([Buffer.from(testIssuerCertificate(country)).toString('base64')]),
  })),
};

describe.each(BOTH_WAYS)('the first release’s master list, %s', (_, bringIn) => {
  let services;

  beforeEach(async () => {
    services = await bringIn({
      ...UNTIDY_WALLET,
      tables: { ...UNTIDY_WALLET.tables, ...GERMAN_LIST },
    });
  });

  async function canadianIssuer() {
    return (await goodReadOf(services, aDocument({ issuingCountry: 'CAN' }))).facts.issuer;
  }

  it('still vouches for a passport, beside a new source', async () => {
    await importTestIssuers(services, ['ITA', 'DEU']);

    expect(await canadianIssuer()).toBe('signed');
  });

  it('gives way to its publisher’s next edition', async () => {
    await importTestIssuers(services, ['DEU']);

    expect(await canadianIssuer()).toBe('noCertificates');
  });
});
