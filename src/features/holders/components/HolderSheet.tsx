import type { ReactNode } from 'react';

import { useProfiles } from '@/features/profiles';
import { ProBadge, useIsPro } from '@/features/subscription';
import { useWrite } from '@/lib/queries';
import { OptionRow, Row, Section, Sheet } from '@/shared/components';
import { icons } from '@/shared/icons';

import { useHolders } from '../hooks/useHolders';
import { mergeHolders, moveHolder } from '../services/holderStorage';
import { giveOwnProfiles } from '../services/ownProfiles';
import { strings } from '../strings';
import type { Holder } from '../types';
import { confirmSamePerson } from '../utils/confirmSamePerson';
import { holderName } from '../utils/holderNames';
import { holderRow } from '../utils/holderRow';

/** Moves a person to another profile, or makes one of two people. */
export function HolderSheet({ holder, onClose }: { holder: Holder; onClose(): void }): ReactNode {
  const isPro = useIsPro();
  const profiles = useProfiles();
  const others = useHolders().filter(({ id }) => id !== holder.id);
  const give = useWrite(giveOwnProfiles);
  const move = useWrite(({ database }, profileId: string) =>
    database.transaction((sql) => moveHolder(sql, holder.id, profileId)),
  );
  const merge = useWrite(async ({ database }, kept: Holder) => {
    if (!(await confirmSamePerson(database, holder, kept))) return;
    await database.transaction((sql) => mergeHolders(sql, holder.id, kept.id));
  });

  return (
    <Sheet title={holderName(holder)} onClose={onClose}>
      <Section label={strings.profile} note={strings.moveNote}>
        {profiles.map(({ id, name }) => (
          <OptionRow
            key={id}
            title={name}
            isSelected={id === holder.profileId}
            onPress={() => move.mutate(id)}
          />
        ))}
        {others.some(({ profileId }) => profileId === holder.profileId) && (
          <Row
            icon={icons.plus}
            title={strings.ownProfile}
            trailing={isPro ? null : <ProBadge />}
            disabled={give.isPending}
            onPress={() => give.mutate([holder])}
          />
        )}
      </Section>
      {others.length > 0 && (
        <Section label={strings.samePersonAs} note={strings.samePersonNote}>
          {others.map((other) => (
            <Row key={other.id} {...holderRow(other)} onPress={() => merge.mutate(other)} />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
