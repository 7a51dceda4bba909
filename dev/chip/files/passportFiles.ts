import { asciiToBytes } from '@noble/curves/utils.js';

import { writeBer } from '@/features/chip/ber/writeBer';
import { CHIP_FILES, type ChipFiles, DATA_GROUP } from '@/features/chip/files/chipFiles';
import { MRZ_TAG } from '@/features/chip/files/readHolder';

import { algorithm, integer, octets, sequence } from '../issuer/der';
import { CHIP_KEY, DOCUMENT_SIGNER_KEY } from '../issuer/keys';
import { writeSignedData } from '../issuer/signedData';
import { certifySigner } from '../issuer/testIssuer';
import { JPEG_PORTRAIT } from '../portrait/portraits';
import type { SimulatedPassport } from '../types';
import { writeDg2 } from './dg2';
import { writeMrz } from './mrz';
import { writeDg14 } from './securityInfos';

const SECURITY_OBJECT_OID = '2.23.136.1.1.1';
/** Inside the name in DG1, and past the outer tag of any other file. */
const ALTERED_BYTE = 12;

export function writeDg1(mrz: string): Uint8Array {
  return writeBer(CHIP_FILES.mrz.tag, writeBer(MRZ_TAG, asciiToBytes(mrz)));
}

function writeSod(
  { holder, behaviour }: SimulatedPassport,
  dataGroups: ChipFiles['dataGroups'],
): Uint8Array {
  const key = behaviour.documentSigner ?? DOCUMENT_SIGNER_KEY;
  const digests = Object.entries(dataGroups).map(([group, bytes]) =>
    sequence(integer(Number(group)), octets(key.hash.digest(bytes))),
  );
  const content = sequence(integer(0), algorithm(key.hash.oid), sequence(...digests));
  const signer = certifySigner(holder.issuingCountry, 'Test document signer', key);
  const signedData = writeSignedData(SECURITY_OBJECT_OID, content, signer, behaviour);
  return writeBer(CHIP_FILES.sod.tag, signedData);
}

/** The files of the passport application, signed by the test issuer. */
export function writePassportFiles(passport: SimulatedPassport): ChipFiles {
  const { portrait = JPEG_PORTRAIT, portraitWrapper, chipKey = CHIP_KEY } = passport.behaviour;
  const dataGroups: ChipFiles['dataGroups'] = {
    [DATA_GROUP.mrz]: writeDg1(writeMrz({ ...passport.holder, ...passport.behaviour.details })),
    [DATA_GROUP.portrait]: writeDg2(portrait, portraitWrapper),
  };
  const dg14 = writeDg14(passport.behaviour);
  if (dg14) dataGroups[DATA_GROUP.securityInfos] = dg14;
  if (chipKey) {
    dataGroups[DATA_GROUP.chipKey] = writeBer(CHIP_FILES.chipKey.tag, chipKey.publicKeyInfo);
  }
  const sod = writeSod(passport, dataGroups);

  const { alteredGroup, missingGroups = [] } = passport.behaviour;
  if (alteredGroup) dataGroups[alteredGroup][ALTERED_BYTE] ^= 1;
  for (const group of missingGroups) delete dataGroups[group];
  return { sod, dataGroups };
}
