import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { formatInstant } from '@/lib/dates';
import { useServices } from '@/lib/ServicesContext';
import { Button, Section, Sheet, showError, Text } from '@/shared/components';
import { useCopy } from '@/shared/hooks';
import { icons } from '@/shared/icons';
import { lightColors, radius, space } from '@/shared/theme';

import { sharePath } from '../contract';
import { strings } from '../strings';
import type { ShareLink } from '../types';
import { fieldNames } from '../utils/sharedFields';

export function LinkSheet({ link, onClose }: { link: ShareLink; onClose(): void }): ReactNode {
  const { network, system } = useServices();
  const copy = useCopy();
  const address = `${network.apiUrl}${sharePath(link.token)}`;

  return (
    <Sheet title={strings.linkTitle} onClose={onClose}>
      {/* Dark on light in both themes, which is what scanners expect. */}
      <View accessible role="img" aria-label={strings.qrCode} style={styles.code}>
        <QRCode
          value={address}
          size={184}
          color={lightColors.text}
          backgroundColor={lightColors.card}
        />
      </View>
      <View style={styles.group}>
        <Text strong centered>
          {strings.endsOn(formatInstant(link.expiresAt))}
        </Text>
        <Text variant="caption" tone="textQuiet" mono centered numberOfLines={1}>
          {address}
        </Text>
      </View>
      <Section label={strings.shares} note={strings.sharesNote}>
        <Text variant="label">{fieldNames(link.fields)}</Text>
      </Section>
      <View style={styles.group}>
        <Button
          label={strings.send}
          icon={icons.share}
          onPress={() => system.shareText(address).catch(showError)}
        />
        <Button
          label={strings.copy}
          icon={icons.copy}
          variant="outline"
          onPress={() => copy(strings.link, address)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: {
    alignSelf: 'center',
    padding: 20,
    borderRadius: radius.md,
    backgroundColor: lightColors.card,
  },
  group: { gap: space.sm },
});
