import { checkByChallenge } from './activeAuthentication';
import { checkByKeyAgreement } from './chipAuthentication';
import { checkByCardSecurity, provesKey } from './mappingProof';
import { readSecurityInfos } from './securityInfos';
import type { ChipUnderCheck, CopyCheck } from './types';
import { nullIfUnreadable } from '../ber/errors';
import { readBer } from '../ber/readBer';
import { readPublicKey } from '../crypto/publicKey';
import { CHIP_FILES, DATA_GROUP, openFile } from '../files/chipFiles';

type Check = () => Promise<CopyCheck>;

const WORST_FIRST: CopyCheck[] = ['notProved', 'beyondPhone', 'unknownKey'];
// Each one that fails costs a new PACE, and iOS ends a session after about 20 seconds.
const MAX_KEY_AGREEMENTS = 4;

/** One proof is enough, since a copy can give none. Without one, the worst outcome stands. */
async function untilOnePasses(checks: Check[]): Promise<CopyCheck> {
  const outcomes: CopyCheck[] = [];
  for (const check of checks) {
    const outcome = await check();
    if (outcome === 'passed') return outcome;
    outcomes.push(outcome);
  }
  return WORST_FIRST.find((outcome) => outcomes.includes(outcome)) ?? 'notOffered';
}

async function checkWithDg15(chip: ChipUnderCheck): Promise<CopyCheck> {
  if (!chip.securityObject.digests.has(DATA_GROUP.chipKey)) return 'notOffered';
  const dg15 = await chip.readSignedGroup('chipKey');
  if (!dg15) return 'notProved';

  const key = nullIfUnreadable(() =>
    readPublicKey(readBer(openFile(CHIP_FILES.chipKey, dg15).value)),
  );
  return key ? checkByChallenge(chip, key) : 'unknownKey';
}

async function checkWithDg14(chip: ChipUnderCheck): Promise<CopyCheck> {
  if (!chip.securityObject.digests.has(DATA_GROUP.securityInfos)) return 'notOffered';
  const dg14 = await chip.readSignedGroup('securityInfos');
  if (!dg14) return 'notProved';

  const infos = nullIfUnreadable(() =>
    readSecurityInfos(openFile(CHIP_FILES.securityInfos, dg14).value),
  );
  if (!infos) return 'unknownKey';
  const proof = chip.session.mappingProof;
  if (proof && infos.keys.some((key) => provesKey(proof, key))) return 'passed';

  const checks = infos.keys
    .flatMap((key) => key.ciphers.map((cipher) => () => checkByKeyAgreement(chip, key, cipher)))
    .slice(0, MAX_KEY_AGREEMENTS);
  // A copy can drop PACE-CAM from EF.CardAccess, which nobody signs, but not from DG14.
  if (proof || infos.offersMapping) checks.push(() => checkByCardSecurity(chip));
  if (checks.length === 0 && infos.hasUnknownKey) return 'unknownKey';
  return untilOnePasses(checks);
}

/** Has the chip prove that it is the original, in whichever ways its signed data offers. */
export function checkForCopy(chip: ChipUnderCheck): Promise<CopyCheck> {
  return untilOnePasses([() => checkWithDg15(chip), () => checkWithDg14(chip)]);
}
