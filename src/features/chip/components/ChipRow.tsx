import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { TravelDocument } from '@/features/documents';
import { formatInstant } from '@/lib/dates';
import { Row, SealedImage } from '@/shared/components';
import { icons } from '@/shared/icons';
import { space } from '@/shared/theme';

import { useNfcAvailability } from '../hooks/useNfcAvailability';
import { useVerification } from '../hooks/useVerification';
import { strings } from '../strings';
import { isContradicted } from '../utils/differences';

export function ChipRow({ document }: { document: TravelDocument }): ReactNode {
  const { data: nfc = 'missing' } = useNfcAvailability();
  const { verifiedAt, holder, needsNewRead } = useVerification(document);
  const { id, chipPhotoPath } = document;
  const row = { icon: icons.chip, onPress: () => router.push(`/document/${id}/chip`) };

  if (verifiedAt === null) {
    const note = needsNewRead ? strings.needsNewRead : strings.verifyNote;
    return nfc !== 'missing' && <Row {...row} title={strings.verify} subtitle={note} />;
  }
  const time = formatInstant(verifiedAt);
  const differs = holder !== null && isContradicted(document, holder);
  return (
    <Row
      {...row}
      tone={differs ? 'expiring' : 'verified'}
      title={strings.verified}
      subtitle={differs ? strings.readThatDiffers(time) : time}
      trailing={
        chipPhotoPath === null ? undefined : (
          <SealedImage name={chipPhotoPath} label={strings.chipPhoto} style={styles.photo} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: 35, height: 45, borderRadius: space.xs, overflow: 'hidden' },
});
