import { Fragment, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Text,
} from 'react-native-svg';

import { SEAL_FONT } from '@/shared/components';
import { radius, space, useColors } from '@/shared/theme';

import { useMeasuredWidth } from '../hooks/useMeasuredWidth';
import { stayStrings } from '../strings';
import { areaPath, CHART, type ChartScale, chartScale, linePath, monthTicks } from './chartLayout';
import { Key } from './Key';
import type { ChartPoint, StayChart } from '../utils/stayChart';

const SERIES = [
  { name: 'logged', tone: 'text' },
  { name: 'planned', tone: 'planned' },
  { name: 'over', tone: 'expired' },
] as const;

const LANE_HEIGHT = 6;
const TAG = { width: 76, height: 22, gap: 9 };

interface CurveProps {
  scale: ChartScale;
  points: ChartPoint[];
  ink: string;
  isDashed?: boolean;
}

function Curve({ scale, points, ink, isDashed }: CurveProps): ReactNode {
  const id = useId();
  return (
    <>
      <Defs>
        <LinearGradient
          id={id}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={CHART.top}
          y2={CHART.base}
        >
          <Stop offset={0} stopColor={ink} stopOpacity={0.34} />
          <Stop offset={1} stopColor={ink} stopOpacity={0.05} />
        </LinearGradient>
      </Defs>
      <Path d={areaPath(scale, points)} fill={`url(#${id})`} />
      <Path
        d={linePath(scale, points)}
        fill="none"
        stroke={ink}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeDasharray={isDashed ? '5 3' : undefined}
      />
    </>
  );
}

/** Paints the part of the curve that is above the limit. */
function Overage({
  scale,
  chart,
  limitY,
}: {
  scale: ChartScale;
  chart: StayChart;
  limitY: number;
}): ReactNode {
  const { expired } = useColors();
  const id = useId();
  return (
    <>
      <Defs>
        <ClipPath id={id}>
          <Rect width={scale.x(chart.range.last)} height={limitY} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${id})`}>
        <Path d={areaPath(scale, chart.points)} fill={expired} fillOpacity={0.45} />
        <Path
          d={linePath(scale, chart.points)}
          fill="none"
          stroke={expired}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </G>
    </>
  );
}

function TodayMark({ scale, today }: { scale: ChartScale; today: ChartPoint }): ReactNode {
  const colors = useColors();
  const x = scale.x(today.day);
  const y = scale.y(today.used);
  const above = y - TAG.gap - TAG.height;
  const tagTop = above > CHART.top ? above : y + TAG.gap;
  const tagMiddle = Math.max(x, TAG.width / 2);
  return (
    <>
      <Path d={`M${x} ${y}V${CHART.base}`} stroke={colors.text} />
      <Circle cx={x} cy={y} r={5} fill={colors.text} stroke={colors.page} strokeWidth={2} />
      <Rect
        x={tagMiddle - TAG.width / 2}
        y={tagTop}
        width={TAG.width}
        height={TAG.height}
        rx={TAG.height / 2}
        fill={colors.text}
      />
      <Text x={tagMiddle} y={tagTop + 15} textAnchor="middle" fontWeight="700" fill={colors.page}>
        {stayStrings.chartToday(today.used)}
      </Text>
    </>
  );
}

/** Days used over time against the limit, with the stays themselves in a lane beneath. */
export function UsageChart({ chart, maxDays }: { chart: StayChart; maxDays: number }): ReactNode {
  const colors = useColors();
  const [width, onLayout] = useMeasuredWidth();
  const scale = chartScale(chart, maxDays, width);
  const limitY = scale.y(maxDays);
  const series = SERIES.filter(({ name }) => chart[name].length > 0);
  const past = chart.points.filter(({ day }) => day <= chart.today.day);
  const future = chart.points.filter(({ day }) => day >= chart.today.day);

  return (
    <View
      accessible
      role="img"
      aria-label={stayStrings.chartTitle}
      onLayout={onLayout}
      style={styles.chart}
    >
      <Svg width={width} height={CHART.height}>
        <G fontFamily={SEAL_FONT} fontSize={12}>
          {monthTicks(chart.range, width).map(({ day, label }) => (
            <Fragment key={day}>
              <Path
                d={`M${scale.x(day)} ${CHART.top}V${CHART.base}`}
                stroke={colors.divider}
                strokeWidth={0.6}
              />
              <Text x={scale.x(day)} y={CHART.months} textAnchor="middle" fill={colors.textQuiet}>
                {label}
              </Text>
            </Fragment>
          ))}
          <Path d={`M0 ${CHART.base}H${width}`} stroke={colors.outline} strokeWidth={0.6} />
          <Curve scale={scale} points={past} ink={colors.text} />
          <Curve
            scale={scale}
            points={future}
            ink={chart.planned.length > 0 ? colors.planned : colors.outline}
            isDashed
          />
          {chart.over.length > 0 && <Overage scale={scale} chart={chart} limitY={limitY} />}
          <Path d={`M0 ${limitY}H${width}`} stroke={colors.expired} strokeDasharray="2 3" />
          <Text y={limitY - 6} fontWeight="700" fill={colors.expired}>
            {stayStrings.chartLimit(maxDays)}
          </Text>
          {series.flatMap(({ name, tone }) =>
            chart[name].map(({ first, last }) => (
              <Rect
                key={`${name}${first}`}
                x={scale.x(first - 1)}
                y={CHART.lane}
                width={Math.max(2, scale.x(last) - scale.x(first - 1))}
                height={LANE_HEIGHT}
                rx={2}
                fill={colors[tone]}
              />
            )),
          )}
          <TodayMark scale={scale} today={chart.today} />
        </G>
      </Svg>
      <Key
        items={series.map(({ name, tone }) => ({
          mark: <View style={[styles.swatch, { backgroundColor: colors[tone] }]} />,
          label: stayStrings.chartKey[name],
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.sm },
  swatch: { width: 14, height: LANE_HEIGHT, borderRadius: radius.round },
});
