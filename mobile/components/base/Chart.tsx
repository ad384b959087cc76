import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, CurveType, LineChart } from 'react-native-gifted-charts';
import { currencyDigits } from '@lending/core';
import { useMoney } from '@/hooks/useSession';
import { colors, fontFamily, space, tones } from '@/theme';
import { axisFor, shortFigure } from '@/utils/axis';
import { Button } from './Button';
import { DividedRows } from './Card';
import { StatementRow } from './StatementRow';
import { Text } from './Text';

interface ChartPoint {
  /** Short, for the axis. */
  label: string;
  /** For the list of figures. */
  longLabel?: string;
  /** In minor units. */
  value: number;
  /** For a line chart with a legend. */
  secondValue?: number;
  /** Opens what adds up to it, from the list of figures. */
  onPress?: () => void;
}

const HEIGHT = 160;
const LEVELS = 4;
const AXIS_WIDTH = 42;
const LABEL_WIDTH = 40;

/** Amounts of money over time or by group, for inside a card. The exact figures open below it. */
export function Chart({
  kind = 'line',
  points,
  legend,
  startsListed = false,
  empty = 'Nothing to show.',
}: {
  kind?: 'line' | 'bar';
  points: ChartPoint[];
  /** Names the two lines, where there are two. */
  legend?: [string, string];
  startsListed?: boolean;
  /** In place of a chart whose every figure is zero. */
  empty?: string;
}): ReactElement {
  const { currency, money, amount } = useMoney();
  const [width, setWidth] = useState(0);
  const [listed, setListed] = useState(startsListed);
  if (points.every(({ value, secondValue }) => !value && !secondValue)) {
    return <Text variant="caption">{empty}</Text>;
  }
  return (
    <View>
      <View
        aria-hidden
        style={styles.plot}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      >
        {width > 0 && (
          <Plot
            key={`${width} ${points.length}`}
            kind={kind}
            points={points}
            width={width - AXIS_WIDTH}
            scale={10 ** currencyDigits(currency)}
          />
        )}
      </View>
      {legend && (
        <View style={styles.legend}>
          <Text variant="label" tone="accent">
            ━ {legend[0]}
          </Text>
          <Text variant="label" tone="good">
            ╍ {legend[1]}
          </Text>
        </View>
      )}
      <Button
        small
        kind="text"
        label={listed ? 'Hide figures' : 'Show figures'}
        onPress={() => setListed(!listed)}
      />
      {listed && (
        <DividedRows>
          {points.map(({ label, longLabel = label, value, secondValue = 0, onPress }, index) => (
            <StatementRow
              key={index}
              dense
              onPress={onPress}
              label={longLabel}
              value={
                legend ? `${legend[0]} ${amount(value)}\n${legend[1]} ${amount(secondValue)}` : money(value)
              }
            />
          ))}
        </DividedRows>
      )}
    </View>
  );
}

function Plot({
  kind,
  points,
  width,
  scale,
}: {
  kind: 'line' | 'bar';
  points: ChartPoint[];
  width: number;
  scale: number;
}): ReactElement {
  const data = points.map(({ value }) => ({
    value: value / scale,
    ...(value < 0 && { frontColor: tones.bad.ink }),
  }));
  const secondData = points.flatMap(({ secondValue }) =>
    secondValue === undefined ? [] : [{ value: secondValue / scale }],
  );
  const { step, above, below } = axisFor(
    [...data, ...secondData].map(({ value }) => value),
    LEVELS,
  );
  const slot = width / points.length;
  const labelEvery = Math.ceil((LABEL_WIDTH - space.xs) / slot);
  const labelWidth = slot * labelEvery;
  const barWidth = Math.min(36, slot * 0.6);
  const axes = {
    data,
    width,
    // The library's height is of the part above zero.
    height: (HEIGHT * above) / (above + below),
    maxValue: step * above,
    noOfSections: above,
    mostNegativeValue: -step * below,
    noOfSectionsBelowXAxis: below,
    yAxisLabelTexts: Array.from({ length: above + below + 1 }, (_, level) =>
      shortFigure((level - below) * step),
    ),
    yAxisLabelWidth: AXIS_WIDTH,
    yAxisTextStyle: styles.axis,
    allowFontScaling: false,
    yAxisThickness: 0,
    xAxisColor: colors.border,
    rulesColor: colors.divider,
    endSpacing: 0,
    disableScroll: true,
    xAxisLabelsHeight: 0,
  };
  return (
    <>
      {kind === 'bar' ? (
        <BarChart
          {...axes}
          disablePress
          barWidth={barWidth}
          spacing={slot - barWidth}
          // The library pads by this twice.
          initialSpacing={(slot - barWidth) / 4}
          frontColor={colors.accentBright}
          barBorderTopLeftRadius={4}
          barBorderTopRightRadius={4}
        />
      ) : (
        <LineChart
          {...axes}
          curved
          curveType={CurveType.QUADRATIC}
          areaChart={secondData.length === 0}
          // The dots are drawn with the last line, so an empty one would hide them.
          data2={secondData.length > 0 ? secondData : undefined}
          color2={tones.good.ink}
          dataPointsColor2={tones.good.ink}
          strokeDashArray2={[6, 4]}
          thickness={3}
          spacing={slot}
          initialSpacing={slot / 2}
          color={colors.accentBright}
          dataPointsColor={colors.accentBright}
          dataPointsRadius={4}
          hideDataPoints={slot < space.md}
          startFillColor={colors.accentBright}
          endFillColor={colors.accentBright}
          startOpacity={0.18}
          endOpacity={0.04}
        />
      )}
      {points.map(
        ({ label }, index) =>
          (points.length - 1 - index) % labelEvery === 0 && (
            <Text
              key={index}
              center
              numberOfLines={1}
              allowFontScaling={false}
              style={[
                styles.axis,
                styles.label,
                { width: labelWidth, left: AXIS_WIDTH + slot * (index + 0.5) - labelWidth / 2 },
              ]}
            >
              {label}
            </Text>
          ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT + 36, pointerEvents: 'none' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.xl,
    marginTop: space.sm,
  },
  axis: { fontFamily, fontSize: 11, color: colors.textSecond },
  label: { position: 'absolute', bottom: 0 },
});
