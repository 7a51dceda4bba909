import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { formatDate, formatSpan, type IsoDate } from '@/lib/dates';
import { useWrite } from '@/lib/queries';
import { Button, Icon, IconButton, Row, Section, Sheet, Tappable, Text } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';
import { radius, themedStyles } from '@/shared/theme';

import { markSeen } from '../services/callOutStorage';
import { strings } from '../strings';
import type { CallOut } from '../types';
import { Paged } from './Paged';
import { markId } from '../utils/callOuts';

function explain({ kind, reason, date, detail = '' }: CallOut, today: IsoDate): string {
  if (kind === 'plan') return strings.planDue(formatDate(date), detail);
  if (kind === 'tenYears') return strings.tenYears(formatDate(date), date < today);
  if (reason === 'passed' || date < today) return strings.expiredAgo(formatSpan(date, today));

  const timeLeft =
    date === today ? strings.expiresToday : strings.expiresIn(formatSpan(today, date));
  return `${strings.callOutReasons[reason]}: ${timeLeft}`;
}

interface BannerProps {
  title: string;
  message: string;
  onPress(): void;
  /** Takes the place of the chevron. */
  action?: ReactNode;
}

function Banner({ title, message, onPress, action }: BannerProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <Tappable onPress={onPress} style={[styles.main, Boolean(action) && styles.beforeAction]}>
        <Icon icon={icons.bell} tone="expiring" size={20} />
        <View style={styles.words}>
          <Text variant="label" strong tone="expiring">
            {title}
          </Text>
          <Text variant="caption" tone="textSecondary">
            {message}
          </Text>
        </View>
        {!action && <Icon icon={icons.forward} tone="outline" size={16} />}
      </Tappable>
      {action}
    </View>
  );
}

interface CallOutsProps {
  /** At least one, the most urgent first. */
  callOuts: CallOut[];
  /** Shows a document, in place of going to its page. */
  onOpen?(documentId: string): void;
}

/** One banner however many there are, so that the Wallet's list stays in view. */
export function CallOuts({ callOuts, onOpen }: CallOutsProps): ReactNode {
  const today = useToday();
  const { mutate: dismiss } = useWrite(markSeen);
  const [isListing, setIsListing] = useState(false);
  const [first, ...others] = callOuts;

  function open(callOut: CallOut): void {
    setIsListing(false);
    dismiss([callOut]);
    if (callOut.documentId && onOpen) onOpen(callOut.documentId);
    else router.navigate(callOut.link);
  }

  if (others.length === 0) {
    return (
      <Banner
        title={first.name}
        message={explain(first, today)}
        onPress={() => open(first)}
        action={
          <IconButton
            icon={icons.close}
            size={18}
            tone="textSecondary"
            label={strings.dismiss}
            onPress={() => dismiss([first])}
          />
        }
      />
    );
  }

  const title = strings.callOuts(callOuts.length);
  return (
    <>
      <Banner
        title={title}
        message={strings.andMore(first.name, others.length)}
        onPress={() => setIsListing(true)}
      />
      {isListing && (
        <Sheet title={title} onClose={() => setIsListing(false)}>
          <Paged items={callOuts}>
            {(shown) => (
              <Section>
                {shown.map((callOut) => (
                  <Row
                    key={markId(callOut)}
                    title={callOut.name}
                    subtitle={explain(callOut, today)}
                    onPress={() => open(callOut)}
                  />
                ))}
              </Section>
            )}
          </Paged>
          <Button label={strings.dismissAll} variant="quiet" onPress={() => dismiss(callOuts)} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: { flexDirection: 'row', borderRadius: radius.md, backgroundColor: colors.well },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  beforeAction: { paddingRight: 0 },
  words: { flex: 1 },
}));
