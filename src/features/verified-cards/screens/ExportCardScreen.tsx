import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { useAction } from '@/lib/queries';
import { Button, Chip, ChipGroup, NotFound, Screen, Section } from '@/shared/components';
import { space } from '@/shared/theme';

import { RouteCard } from '../components/RouteCard';
import { CardFace } from '../face/CardFace';
import { PAPERS } from '../face/papers';
import { useCardWidth } from '../hooks/useCardWidth';
import { exportCard } from '../services/cardStorage';
import { strings } from '../strings';
import type { Disclosure, OpenCard } from '../types';

/** The number and the two dates together open the chip, so an image starts with only one in full. */
const CAUTIOUS: Disclosure = { photo: true, birthDate: false, fullNumber: false };

// Some apps show a PNG's clear corners as black, so the card lies on a mat.
const MAT_WIDTH = space.md;

function ExportCard({ card }: { card: OpenCard }): ReactNode {
  const [shows, setShows] = useState(CAUTIOUS);
  const width = useCardWidth() - 2 * MAT_WIDTH;
  const image = useRef<View>(null);
  const sharing = useAction(exportCard);

  function share(): void {
    // As a file, view-shot would leave a plain copy in a folder that the app does not sweep.
    const capture = (): Promise<string> => captureRef(image, { format: 'png', result: 'base64' });
    sharing.mutate({ documentId: card.documentId, capture });
  }

  return (
    <Screen
      title={strings.exportTitle}
      footer={<Button label={strings.share} isBusy={sharing.isPending} onPress={share} />}
    >
      <Section label={strings.exportShows} note={strings.exportNote}>
        <ChipGroup>
          {(Object.keys(shows) as (keyof Disclosure)[]).map((part) => (
            <Chip
              key={part}
              label={strings.disclosures[part]}
              isSelected={shows[part]}
              onPress={() => setShows({ ...shows, [part]: !shows[part] })}
            />
          ))}
        </ChipGroup>
        <View
          ref={image}
          collapsable={false}
          style={[styles.mat, { backgroundColor: PAPERS[card.paper].mat }]}
        >
          <CardFace card={card} shows={shows} width={width} />
        </View>
      </Section>
    </Screen>
  );
}

export function ExportCardScreen(): ReactNode {
  return (
    <RouteCard>
      {(card) =>
        card && !card.voidReason ? (
          <ExportCard card={card} />
        ) : (
          <NotFound title={strings.nothingToExportTitle} message={strings.nothingToExport} />
        )
      }
    </RouteCard>
  );
}

const styles = StyleSheet.create({
  mat: { alignSelf: 'center', marginTop: space.sm, padding: MAT_WIDTH },
});
