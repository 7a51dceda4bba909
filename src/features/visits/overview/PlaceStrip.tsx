import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IsoDate } from '@/lib/dates';
import { countOf } from '@/lib/text';
import { ChipStrip, Icon, Tappable, Text } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';
import { radius, size, space, themedStyles, type Tone } from '@/shared/theme';

import { openPlace } from '../navigation';
import { stayStrings, strings } from '../strings';
import type { Place, Traveller } from '../types';
import { dayCountIn } from '../utils/nextStay';
import { knownPlaces, placeName, placeOf, SCHENGEN } from '../utils/places';
import { isCitizen } from '../utils/rights';
import { stayUsage } from '../utils/stayUsage';

function captionFor(
  traveller: Traveller,
  place: Place,
  today: IsoDate,
): { text: string; tone: Tone } {
  const count = dayCountIn(traveller, place, today);
  if (count) {
    const { used, isNearLimit } = stayUsage(count.limit, count.counted, today);
    return {
      text: stayStrings.usedShort(used, count.limit.maxDays),
      tone: isNearLimit ? 'expiring' : 'textQuiet',
    };
  }
  const visits = traveller.visits.filter(({ country }) => placeOf(country) === place).length;
  return { text: visits > 0 ? countOf(visits, 'visit') : strings.noVisitsYet, tone: 'textQuiet' };
}

/** The way to each place's days, rules and EES date. */
export function PlaceStrip({ traveller }: { traveller: Traveller }): ReactNode {
  const styles = useStyles();
  const today = useToday();
  // A visitor has an EES date and a Schengen limit before anything is logged.
  const always = isCitizen(traveller, SCHENGEN) ? [] : [SCHENGEN];
  const places = [...new Set([...knownPlaces(traveller), ...always])];
  return (
    <View style={styles.edgeToEdge}>
      <ChipStrip>
        {places.map((place) => {
          const { text, tone } = captionFor(traveller, place, today);
          return (
            <Tappable
              key={place}
              aria-label={`${placeName(place)}, ${text}`}
              onPress={() => openPlace(traveller.holder.id, place)}
              style={styles.place}
            >
              <View>
                <Text variant="label" strong>
                  {placeName(place)}
                </Text>
                <Text variant="caption" tone={tone}>
                  {text}
                </Text>
              </View>
              <Icon icon={icons.forward} tone="outline" size={14} />
            </Tappable>
          );
        })}
      </ChipStrip>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  edgeToEdge: { marginHorizontal: -size.gutter },
  place: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: 10,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
  },
}));
