import type { ChipProgress, ChipRead, ChipStage } from './types';
import { ChipDataError, nullIfUnreadable } from '../ber/errors';
import { checkForCopy } from '../copyCheck/checkForCopy';
import type { ChipUnderCheck } from '../copyCheck/types';
import { CHIP_FILES, type ChipFile, type ChipFiles, DATA_GROUP } from '../files/chipFiles';
import { FileReader } from '../files/FileReader';
import { readChipMrz } from '../files/readHolder';
import { covers, readSecurityObject } from '../files/securityObject';

interface Step {
  file: ChipFile;
  stage: ChipStage;
  from: number;
  to: number;
}

/** Each file's share of the progress is about its share of a typical read's commands. */
const STEPS = {
  mrz: { file: CHIP_FILES.mrz, stage: 'details', from: 0.08, to: 0.1 },
  sod: { file: CHIP_FILES.sod, stage: 'details', from: 0.1, to: 0.2 },
  portrait: { file: CHIP_FILES.portrait, stage: 'portrait', from: 0.2, to: 0.95 },
} satisfies Record<string, Step>;

/** Opens the chip and reads its files, the small ones first, so that a bad chip fails early. */
export async function readPassport(
  link: Pick<ChipUnderCheck, 'session' | 'randomBytes' | 'phoneHasExtendedLengths'>,
  report: (progress: ChipProgress) => void,
): Promise<ChipRead> {
  const { session } = link;
  const reader = new FileReader(session.send.bind(session));

  function read({ file, stage, from, to }: Step): Promise<Uint8Array | null> {
    report({ stage, fraction: from });
    return reader.read(file, (done) => report({ stage, fraction: from + (to - from) * done }));
  }

  async function readRequired(step: Step): Promise<Uint8Array> {
    const bytes = await read(step);
    if (!bytes) throw new ChipDataError(`The chip did not give ${step.file.name}.`);
    return bytes;
  }

  report({ stage: 'unlocking', fraction: 0 });
  const protocol = await session.open();

  const dg1 = await readRequired(STEPS.mrz);
  // Throws here, so that callers can parse the DG1 of any read that succeeded.
  readChipMrz(dg1);
  const sod = await readRequired(STEPS.sod);
  const files: ChipFiles = { sod, dataGroups: { [DATA_GROUP.mrz]: dg1 } };

  const securityObject = nullIfUnreadable(() => readSecurityObject(sod));
  // Nothing more could be verified, and `checkChipFiles` will say why.
  if (!securityObject) return { files, protocol, copyCheck: 'notProved' };

  const dg2 = await read(STEPS.portrait);
  if (dg2) files.dataGroups[DATA_GROUP.portrait] = dg2;

  report({ stage: 'checking', fraction: STEPS.portrait.to });
  const copyCheck = await checkForCopy({
    ...link,
    securityObject,
    readFile: (file) => reader.readIfSound(file),
    async readSignedGroup(name) {
      const bytes = await reader.readIfSound(CHIP_FILES[name]);
      if (!bytes) return null;
      files.dataGroups[DATA_GROUP[name]] = bytes;
      return covers(securityObject, DATA_GROUP[name], bytes) ? bytes : null;
    },
  });
  return { files, protocol, copyCheck };
}
