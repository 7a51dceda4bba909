import { testIssuerCertificate } from '@dev/chip';
import { LIST_SIGNER_KEY } from '@dev/chip/issuer/keys';
import { certifySigner } from '@dev/chip/issuer/testIssuer';
import { filesOf, withByteChanged } from '@test/chip/passport';

import { checkIssuer } from './checkIssuer';

const SWEDEN = testIssuerCertificate('SWE');
const UNKNOWN_SIGNER = { status: 'notChecked', reason: 'unknownSigner' };

it.each(['SWE', 'DEU', 'UTO'])('finds a passport of %s signed by its issuer', (country) => {
  const files = filesOf({}, { issuingCountry: country });
  const certificate = testIssuerCertificate(country);

  expect(checkIssuer(files, [certificate])).toEqual({ status: 'signed', certificate });
});

it('leaves the issuer unchecked without certificates', () => {
  expect(checkIssuer(filesOf(), [])).toEqual({ status: 'notChecked', reason: 'noCertificates' });
});

it("does not let Norway's certificate vouch for a Swedish passport, though its key fits", () => {
  expect(checkIssuer(filesOf(), [testIssuerCertificate('NOR')]).status).toBe('notChecked');
});

it("leaves the issuer unchecked when the country's known keys are other ones", () => {
  const { certificate } = certifySigner('SWE', 'An older authority', LIST_SIGNER_KEY);

  expect(checkIssuer(filesOf(), [certificate])).toEqual(UNKNOWN_SIGNER);
});

it('does not believe a signer certificate that only names the right authority', () => {
  const files = filesOf();
  const sod = withByteChanged(files.sod, Buffer.from(files.sod).indexOf('document signer'));

  expect(checkIssuer({ ...files, sod }, [SWEDEN])).toEqual(UNKNOWN_SIGNER);
});

it('never calls altered files signed', () => {
  expect(checkIssuer(filesOf({ alteredGroup: 1 }), [SWEDEN]).reason).toBe('notIntact');
});

it('passes over a stored certificate that is damaged', () => {
  expect(checkIssuer(filesOf(), [SWEDEN.subarray(0, 100), SWEDEN]).status).toBe('signed');
});
