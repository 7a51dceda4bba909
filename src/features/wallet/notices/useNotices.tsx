import type { ReactElement } from 'react';

import { OwnProfilesOffer, useIsOfferingProfiles } from '@/features/holders';
import { useSelectedProfile } from '@/features/profiles';
import { BackupRequest, useBackupRequest } from '@/features/protection';
import {
  type CallOut,
  CallOutBanner,
  ProblemBanner,
  useCallOuts,
  useReminderProblems,
} from '@/features/reminders';
import { PendingRevokesBanner, usePendingRevokeCount } from '@/features/sharing';
import { type Party, StayLine, usePartiesAway } from '@/features/visits';
import { useIsShortScreen } from '@/shared/hooks';

export interface Notices {
  /** The stay that ends first. A short screen has room for `first` alone. */
  stayLine?: ReactElement;
  /** The selected profile's most urgent. */
  first?: ReactElement;
  /** Every one, other profiles' reminders too. */
  all: ReactElement[];
}

interface NoticeOptions {
  hasDocuments: boolean;
  onOpen(documentId: string): void;
}

/** All that the features have to say on the Wallet, in the one order of urgency. */
export function useNotices({ hasDocuments, onOpen }: NoticeOptions): Notices {
  const profileId = useSelectedProfile()?.id;
  const parties = usePartiesAway();
  const callOuts = useCallOuts();
  const revokeCount = usePendingRevokeCount();
  const problems = useReminderProblems();
  const backupGap = useBackupRequest();
  const isOfferingProfiles = useIsOfferingProfiles();
  const isShortScreen = useIsShortScreen();

  const isSelected = (callOut: CallOut): boolean => !profileId || callOut.profileId === profileId;
  const forParty = (party: Party): ReactElement => (
    <StayLine key={party.stay.visit.id} party={party} />
  );
  const forCallOut = (callOut: CallOut): ReactElement => (
    <CallOutBanner key={callOut.kind + callOut.subjectId} callOut={callOut} onOpen={onOpen} />
  );

  const stayLines = parties.filter(({ stay }) => !stay.isOverdue).map(forParty);
  const urgent = [
    parties.filter(({ stay }) => stay.isOverdue).map(forParty),
    callOuts.filter(isSelected).map(forCallOut),
    revokeCount > 0 ? <PendingRevokesBanner key="revokes" count={revokeCount} /> : [],
  ].flat();
  const lessUrgent = [
    hasDocuments ? problems.map((each) => <ProblemBanner key={each} problem={each} />) : [],
    backupGap ? <BackupRequest key="backup" gap={backupGap} /> : [],
    isOfferingProfiles ? <OwnProfilesOffer key="profiles" /> : [],
  ].flat();
  const otherProfiles = callOuts.filter((callOut) => !isSelected(callOut)).map(forCallOut);
  const all = [...urgent, ...lessUrgent, ...otherProfiles, ...stayLines];

  if (isShortScreen) return { first: [...urgent, ...stayLines, ...lessUrgent].at(0), all };
  return { first: [...urgent, ...lessUrgent].at(0), stayLine: stayLines.at(0), all };
}
