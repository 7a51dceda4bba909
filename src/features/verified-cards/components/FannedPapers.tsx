import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/shared/theme';

import { CardBlank } from '../face/CardBlank';
import { type Paper, PAPERS } from '../face/papers';

const WIDTH = 144;
const ANY_HASH = '04'.repeat(32);

function SketchedCard({ paper }: { paper: Paper }): ReactNode {
  return (
    <CardBlank width={WIDTH} paper={paper} hash={ANY_HASH} photoPath={null}>
      <View style={styles.lines}>
        <View style={[styles.name, { backgroundColor: paper.ink }]} />
        <View style={[styles.line, { backgroundColor: paper.edge }]} />
        <View style={[styles.line, { backgroundColor: paper.edge }]} />
        <View style={[styles.line, styles.short, { backgroundColor: paper.accent }]} />
      </View>
    </CardBlank>
  );
}

/** The three papers, with nobody's details on them. */
export function FannedPapers(): ReactNode {
  return (
    <View aria-hidden style={styles.fan}>
      <View style={styles.left}>
        <SketchedCard paper={PAPERS.sage} />
      </View>
      <View style={styles.right}>
        <SketchedCard paper={PAPERS.ivory} />
      </View>
      <SketchedCard paper={PAPERS.midnight} />
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { marginBottom: space.lg },
  left: { position: 'absolute', top: 10, left: -48, transform: [{ rotate: '-9deg' }] },
  right: { position: 'absolute', top: 10, left: 48, transform: [{ rotate: '9deg' }] },
  lines: { alignItems: 'center', gap: 10, marginTop: 134 },
  name: { width: 72, height: 6, marginBottom: space.xs, borderRadius: radius.round },
  line: { width: 104, height: 3, borderRadius: radius.round },
  short: { width: 48 },
});
