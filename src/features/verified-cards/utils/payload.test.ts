import { createHash } from 'node:crypto';

import { hashPayload } from './payload';

function sha256(data: string) {
  return createHash('sha256').update(data).digest('hex');
}

it('hashes version 1 of the payload exactly as it is documented', () => {
  const documented = [
    '{"version":1,"issuedAt":"2027-01-07T12:05:00.000Z","readAt":"2027-01-07T12:00:00.000Z",',
    '"surname":"RAMAN","givenNames":"MAYA","number":"AT204817","issuingCountry":"CAN",',
    '"nationality":"CAN","birthDate":null,"expiryDate":"2031-11-09",',
    '"issuer":"signed","originalChip":"passed",',
    `"files":{"DG1":"${sha256('details')}","SOD":"${sha256('signature')}"}}`,
  ].join('');

  const hash = hashPayload(
    {
      issuedAt: '2027-01-07T12:05:00.000Z',
      facts: {
        readAt: '2027-01-07T12:00:00.000Z',
        issuer: 'signed',
        originalChip: 'passed',
        holder: {
          number: 'AT204817',
          surname: 'RAMAN',
          givenNames: 'MAYA',
          namesMayBeCut: false,
          issuingCountry: 'CAN',
          nationality: 'CAN',
          sex: 'F',
          birthDate: null,
          expiryDate: '2031-11-09',
        },
      },
    },
    { SOD: Buffer.from('signature'), DG1: Buffer.from('details') },
  );

  expect(hash).toBe(sha256(documented));
});
