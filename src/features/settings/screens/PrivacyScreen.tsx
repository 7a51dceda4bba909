import type { ReactNode } from 'react';

import { Row, Screen, Section, Text } from '@/shared/components';
import { icons } from '@/shared/icons';

import { strings } from '../strings';

export function PrivacyScreen(): ReactNode {
  return (
    <Screen title={strings.privacyTitle}>
      <Text variant="heading">{strings.privacyIntro}</Text>
      <Section label={strings.staysLabel} note={strings.lockNote}>
        <Row icon={icons.lock} {...strings.stays.records} />
        <Row icon={icons.scan} {...strings.stays.reading} />
        <Row icon={icons.bell} {...strings.stays.reminders} />
      </Section>
      <Section label={strings.leavesLabel} note={strings.leavesNote}>
        <Row icon={icons.link} {...strings.leaves.links} />
        <Row icon={icons.sparkle} {...strings.leaves.smartFill} />
        <Row icon={icons.calendar} {...strings.leaves.calendar} />
        <Row icon={icons.clock} {...strings.leaves.voiceAndWatch} />
        <Row icon={icons.share} {...strings.leaves.exports} />
      </Section>
    </Screen>
  );
}
