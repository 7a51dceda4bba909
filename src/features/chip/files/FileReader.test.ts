import { hexToBytes } from '@noble/curves/utils.js';

import { CHIP_FILES } from './chipFiles';
import { FileReader } from './FileReader';
import { writeBer } from '../ber/writeBer';

function chipHolding(bytes) {
  return jest.fn(async ({ header, expectedLength }) => {
    const offset = (header[2] << 8) | header[3];
    const data = bytes.subarray(offset, offset + expectedLength);
    return { data, status: data.length > 0 ? 0x9000 : 0x6b00 };
  });
}

const readDg2 = (send) => new FileReader(send).read(CHIP_FILES.portrait);

it('asks for exactly the bytes that are left', async () => {
  const send = chipHolding(writeBer(0x75, new Uint8Array(500)));

  await readDg2(send);

  expect(send.mock.calls.map(([command]) => command.expectedLength)).toEqual([4, 223, 223, 54]);
});

it('reads a file of indefinite length to its end', async () => {
  const send = chipHolding(hexToBytes('75800403aabbcc0000ffff'));

  expect(await readDg2(send)).toEqual(hexToBytes('75800403aabbcc0000'));
});

it('refuses a file that claims 16 MB as soon as it has read the length', async () => {
  const send = chipHolding(hexToBytes('7583ffffff0000'));

  await expect(readDg2(send)).rejects.toThrow('DG2 has 16777220 bytes; the limit is 262144.');
  expect(send).toHaveBeenCalledTimes(2);
});

it('refuses a file that is shorter than it claims', async () => {
  const send = chipHolding(hexToBytes('7510aabbccdd'));

  await expect(readDg2(send)).rejects.toThrow('DG2 stops at byte 6 of 18 (6B00).');
});

it("refuses a file with another file's tag", async () => {
  await expect(readDg2(chipHolding(hexToBytes('6102aabb')))).rejects.toThrow('wrong tag');
});

it('does not take the 5 bytes left of an indefinite file for the most that a chip gives', async () => {
  const files = {
    [CHIP_FILES.sod.id]: Uint8Array.of(0x77, 0x80, 0x04, 0x03, 1, 2, 3, 0x00, 0x00),
    [CHIP_FILES.portrait.id]: Uint8Array.of(0x75, 100, ...new Uint8Array(100)),
  };
  const send = jest.fn(async ({ header: [, , , offset], expectedLength }, { id }) => {
    const rest = files[id].subarray(offset);
    if (expectedLength > rest.length)
      return { data: new Uint8Array(), status: 0x6c00 + rest.length };
    return { data: rest.subarray(0, expectedLength), status: 0x9000 };
  });
  const reader = new FileReader(send);
  await reader.read(CHIP_FILES.sod);
  send.mockClear();

  await reader.read(CHIP_FILES.portrait);

  expect(send).toHaveBeenCalledTimes(2);
});
