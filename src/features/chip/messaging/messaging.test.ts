import { bytesToHex, hexToBytes } from '@noble/curves/utils.js';

import example from '@test/cases/chip/bsi-aes-secure-messaging.json';
import { replayChip } from '@test/chip/replay';

import { encodeCommand } from './apdu';
import { SecureChannel } from './SecureChannel';
import { CIPHER_SUITES } from '../crypto/cipherSuites';
import { deriveKeys } from '../crypto/keyDerivation';

const [exchange] = example.secureMessaging;
const plain = hexToBytes(exchange.plainCommand);
const COMMAND = { header: [...plain.subarray(0, 4)], data: plain.subarray(5) };

function channelTo(chip) {
  return new SecureChannel(chip.send, deriveKeys(CIPHER_SUITES.aes128, hexToBytes(example.shared)));
}

it("reproduces BSI's example of AES secure messaging byte for byte", async () => {
  const chip = replayChip([exchange]);

  const { status } = await channelTo(chip).send(COMMAND);

  expect(chip.commands).toEqual([exchange.command]);
  expect(status).toBe(0x9000);
});

it.each([
  ['a wrong MAC', '990290008E0800000000000000009000'],
  ['no MAC', '990290009000'],
  ['an unprotected success', '9000'],
  ['an empty frame', ''],
])('takes %s as a broken link', async (_, response) => {
  const channel = channelTo(replayChip([{ response }]));

  await expect(channel.send(COMMAND)).rejects.toMatchObject({ failure: 'lost' });
});

it('refuses a response that is played a second time', async () => {
  const channel = channelTo(replayChip([exchange, exchange]));
  await channel.send(COMMAND);

  await expect(channel.send(COMMAND)).rejects.toMatchObject({ failure: 'lost' });
});

it('collects a response that comes in parts', async () => {
  const chip = replayChip([{ response: 'AA6102' }, { response: 'BBCC9000' }]);

  expect(await chip.send(COMMAND)).toEqual({ data: hexToBytes('AABBCC'), status: 0x9000 });
  expect(chip.commands[1]).toBe('00C0000002');
});

it('gives up on a response that never ends', async () => {
  const chip = replayChip(Array(100).fill({ response: '6100' }));

  await expect(chip.send(COMMAND)).rejects.toThrow('does not end');
});

it('writes both lengths in extended form when one needs it', () => {
  const command = { header: [0, 0x88, 0, 0], data: hexToBytes('aa'), expectedLength: 65_536 };

  expect(bytesToHex(encodeCommand(command))).toBe('00880000' + '000001' + 'aa' + '0000');
});
