import { hexToBytes } from '@noble/curves/utils.js';
import { sha1 } from '@noble/hashes/legacy.js';

import exampleD from '@test/cases/chip/icao-d-bac.json';
import exampleG1 from '@test/cases/chip/icao-g1-pace-ecdh-gm.json';
import exampleG2 from '@test/cases/chip/icao-g2-pace-dh-gm.json';
import { replayChip, replayRandom } from '@test/chip/replay';

import { AccessDeniedError, accessKeys } from './accessKey';
import { performBac } from './bac';
import { performPace } from './pace';
import { readPaceOffers } from './paceOffers';
import { FileReader } from '../files/FileReader';
import { selectFile } from '../messaging/commands';

const commandsOf = (exchanges) => exchanges.map(({ command }) => command);

describe('BAC', () => {
  function runBac(chip) {
    const access = { number: 'L898902C', birthDate: '690806', expiryDate: '940623' };
    return performBac(
      chip.send,
      accessKeys(access)[0],
      replayRandom(exampleD.rndIfd, exampleD.kIfd),
    );
  }

  it('reproduces ICAO 9303-11 Appendix D byte for byte', async () => {
    const exchanges = [...exampleD.apdus, ...exampleD.secureMessaging];
    const chip = replayChip(exchanges);
    const efCom = { name: 'EF.COM', id: 0x011e, tag: 0x60, maxLength: 100 };

    const channel = await runBac(chip);
    await channel.send(selectFile(efCom.id));
    const bytes = await new FileReader((command) => channel.send(command)).read(efCom);

    expect(chip.commands).toEqual(commandsOf(exchanges));
    expect(bytes).toEqual(hexToBytes(exampleD.efCom));
  });

  it('refuses a chip that cannot prove that it knows the MRZ', async () => {
    const chip = replayChip([exampleD.apdus[0], { response: `${'00'.repeat(40)}9000` }]);

    await expect(runBac(chip)).rejects.toThrow(AccessDeniedError);
  });

  it('asks for any length when a chip refuses the exact one', async () => {
    const chip = replayChip([exampleD.apdus[0], { response: '6700' }, exampleD.apdus[1]]);

    await runBac(chip);

    expect(chip.commands.map((command) => command.slice(-2))).toEqual(['08', '28', '00']);
  });

  it('puts the whole of a twelve-character number into the key', () => {
    const access = { number: 'D23145890734', birthDate: '340712', expiryDate: '950712' };

    expect(accessKeys(access)).toEqual([sha1(Buffer.from('D23145890734934071279507122'))]);
  });
});

describe('PACE', () => {
  function runPace(example, chip) {
    const access = { number: 'T22000129', birthDate: '640812', expiryDate: '101031' };
    const offers = readPaceOffers(hexToBytes(example.cardAccess));
    const random = replayRandom(example.mappingPrivateKey, example.agreementPrivateKey);
    return performPace(chip.send, offers, accessKeys(access)[0], random);
  }

  it.each([
    ['G.1', exampleG1],
    ['G.2', exampleG2],
  ])('reproduces ICAO 9303-11 Appendix %s byte for byte', async (_, example) => {
    const chip = replayChip(example.apdus);

    await runPace(example, chip);

    expect(chip.commands).toEqual(commandsOf(example.apdus));
  });

  it('refuses a chip whose token is wrong', async () => {
    const response = '7C0A860800000000000000009000';
    const chip = replayChip([...exampleG1.apdus.slice(0, 4), { response }]);

    await expect(runPace(exampleG1, chip)).rejects.toThrow(AccessDeniedError);
  });

  it.each([
    ['a point off the curve', exampleG1, `7C43824104${'01'.repeat(64)}9000`],
    ['a number outside the subgroup', exampleG2, '7C038201029000'],
  ])('refuses %s as a public key', async (_, example, response) => {
    const chip = replayChip([...example.apdus.slice(0, 2), { response }]);

    await expect(runPace(example, chip)).rejects.toThrow('not in the agreed group');
  });
});
