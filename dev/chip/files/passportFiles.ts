import { asciiToBytes } from '@noble/curves/utils.js';

import { genericMappingOid } from '@/features/chip/access/paceOffers';
import { writeBer, writeOid } from '@/features/chip/ber/writeBer';
import { CHIP_FILES, type ChipFiles, DATA_GROUP } from '@/features/chip/files/chipFiles';
import { MRZ_TAG } from '@/features/chip/files/readHolder';

import { algorithm, integer, octets, sequence, set } from '../issuer/der';
import { CHIP_KEY, DOCUMENT_SIGNER_KEY } from '../issuer/keys';
import { writeSignedData } from '../issuer/signedData';
import { certifySigner } from '../issuer/testIssuer';
import { JPEG_PORTRAIT } from '../portrait/portraits';
import type { ChipBehaviour, SimulatedPassport } from '../types';
import { writeDg2 } from './dg2';
import { writeMrz } from './mrz';

const SECURITY_OBJECT_OID = '2.23.136.1.1.1';
const PACE_VERSION = 2;
const FIRST_CURVE_ID = 8;
const BRAINPOOL_256_ID = 13;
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
  if (chipKey) {
    dataGroups[DATA_GROUP.chipKey] = writeBer(CHIP_FILES.chipKey.tag, chipKey.publicKeyInfo);
  }
  const sod = writeSod(passport, dataGroups);

  const { alteredGroup, missingGroups = [] } = passport.behaviour;
  if (alteredGroup) dataGroups[alteredGroup][ALTERED_BYTE] ^= 1;
  for (const group of missingGroups) delete dataGroups[group];
  return { sod, dataGroups };
}

function paceInfo(oid: string, parameterId: number): Uint8Array {
  return sequence(writeOid(oid), integer(PACE_VERSION), integer(parameterId));
}

/** Null for a chip without PACE, which has no such file. */
export function writeCardAccess({
  pace = [],
  otherPaceOids = [],
}: ChipBehaviour): Uint8Array | null {
  const infos = [
    ...otherPaceOids.map((oid) => paceInfo(oid, BRAINPOOL_256_ID)),
    ...pace.map(({ parameterId, cipher }) =>
      paceInfo(
        genericMappingOid(parameterId < FIRST_CURVE_ID ? 'dh' : 'ecdh', cipher),
        parameterId,
      ),
    ),
  ];
  return infos.length > 0 ? set(...infos) : null;
}
