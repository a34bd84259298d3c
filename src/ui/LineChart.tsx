import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { formatNumber } from './format';
import { spreadPositions } from './spreadPositions';
import { estimateNumberWidth, Text } from './Text';
import { useTheme } from './ThemeProvider';

const LABEL_HEIGHT = 16;
const X_AXIS_HEIGHT = 42;
const MAX_END_LABEL_WIDTH = 62;
const END_LABEL_PADDING = 16;
const END_LABEL_CHARACTER_WIDTH = 13;
const X_TICK_WIDTH = 40;

interface ChartSeries {
  /** Drawn at the end of the line. */
  label: string;
  color: string;
  values: number[];
}

interface LineChartProps {
  /** The accessible summary. */
  label: string;
  series: ChartSeries[];
  xAxisTitle: string;
  /** The x value of each series' first point. */
  firstX?: number;
  /** Marks every point, for a few values. Otherwise only each label has a dot. */
  hasMarkers?: boolean;
  width: number;
  height: number;
  formatValue?(value: number): string;
}

export function LineChart({
  label,
  series,
  xAxisTitle,
  firstX = 0,
  hasMarkers = false,
  width,
  height,
  formatValue = formatNumber,
}: LineChartProps): ReactNode {
  const { colors } = useTheme();
  const values = series.flatMap((item) => item.values);
  const minimum = values.reduce((lowest, value) => Math.min(lowest, value), Infinity);
  const maximum = values.reduce((highest, value) => Math.max(highest, value), minimum + 1);
  const lastX = firstX + Math.max(1, ...series.map((item) => item.values.length - 1));
  const plotBottom = height - X_AXIS_HEIGHT;

  const getY = scaleLinear([minimum, maximum], [plotBottom, LABEL_HEIGHT / 2]).nice(4);
  const yTicks = getY.ticks(4).filter(Number.isInteger);
  const yLabelWidth = Math.max(...yTicks.map((y) => estimateNumberWidth(formatValue(y), 'tiny')));
  const plotLeft = yLabelWidth + 10;
  const endLabelWidth = Math.min(
    MAX_END_LABEL_WIDTH,
    END_LABEL_PADDING +
      END_LABEL_CHARACTER_WIDTH * Math.max(...series.map((item) => item.label.length)),
  );
  const plotRight = width - endLabelWidth;
  const getX = scaleLinear([firstX, lastX], [plotLeft, plotRight]);
  const createPath = line<number>((_, index) => getX(firstX + index), getY);
  const endYs = series.map((item) => getY(item.values.at(-1) ?? 0));
  const labelYs = spreadPositions(endYs, LABEL_HEIGHT, LABEL_HEIGHT / 2, plotBottom);

  const renderAxisText = (text: string, style: object, align?: 'center' | 'right'): ReactNode => (
    <Text key={text} variant="tiny" color="textMuted" align={align} style={[styles.label, style]}>
      {text}
    </Text>
  );

  const renderMarkers = ({ values: points, color }: ChartSeries): ReactNode =>
    points.map((value, index) => (
      <Circle
        key={index}
        cx={getX(firstX + index)}
        cy={getY(value)}
        r={3.5}
        fill={index === points.length - 1 ? color : colors.surface}
        stroke={color}
        strokeWidth={2}
      />
    ));

  const renderLabelConnector = ({ color }: ChartSeries, index: number): ReactNode => (
    <>
      <Path
        d={`M${plotRight} ${endYs[index]}L${plotRight + 8} ${labelYs[index]}`}
        stroke={color}
        strokeWidth={1.5}
      />
      <Circle cx={plotRight + 8} cy={labelYs[index]} r={4.5} fill={color} />
    </>
  );

  return (
    <View accessible role="img" aria-label={label} style={{ width, height }}>
      <Svg width={width} height={height}>
        <Path
          d={yTicks.map((y) => `M${plotLeft} ${getY(y)}H${plotRight}`).join('')}
          stroke={colors.border}
        />
        {series.map((item, index) => (
          <G key={index}>
            <Path
              d={createPath(item.values) ?? ''}
              fill="none"
              stroke={item.color}
              strokeWidth={3}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            {hasMarkers ? renderMarkers(item) : renderLabelConnector(item, index)}
          </G>
        ))}
      </Svg>
      {yTicks.map((y) =>
        renderAxisText(formatValue(y), { top: getY(y) - 7, width: yLabelWidth }, 'right'),
      )}
      {getX
        .ticks(5)
        .filter(Number.isInteger)
        .map((x) =>
          renderAxisText(
            String(x),
            { top: plotBottom + 6, left: getX(x) - X_TICK_WIDTH / 2, width: X_TICK_WIDTH },
            'center',
          ),
        )}
      {renderAxisText(xAxisTitle, { bottom: 0, left: 0, width }, 'center')}
      {series.map((item, index) => (
        <Text
          key={index}
          variant="caption"
          weight="semibold"
          numberOfLines={1}
          allowFontScaling={false}
          style={[
            styles.endLabel,
            { left: plotRight + END_LABEL_PADDING, top: (labelYs[index] ?? 0) - LABEL_HEIGHT / 2 },
          ]}
        >
          {item.label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
  endLabel: { position: 'absolute', right: 0 },
});
