import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { sumValues } from '../../utils/arrays';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';
import { useTheme } from '../ui/theme';

const PLOT_HEIGHT = 110;
const SLICE_COLORS = [
  'dictionary',
  'goalProgress',
  'listening',
  'heart',
  'steel',
  'writing',
  'lessonProgress',
];
// A circle of this radius has a circumference of 100, so a dash's length is its percentage.
const PIE_RADIUS = 50 / Math.PI;

const PieChart = ({ points }) => {
  const { colors } = useTheme();
  const values = points.map(({ value }) => value);
  return (
    <Row gap={16} isWrapping style={styles.pie}>
      <Svg width={120} height={120} viewBox="-32 -32 64 64" aria-hidden>
        {values.map((value, index) => (
          <Circle
            key={index}
            r={PIE_RADIUS}
            fill="none"
            stroke={colors[SLICE_COLORS[index]]}
            strokeWidth={PIE_RADIUS * 2}
            strokeDasharray={[value, 100]}
            transform={`rotate(${sumValues(values.slice(0, index)) * 3.6 - 90})`}
          />
        ))}
      </Svg>
      <Column gap={2}>
        {points.map(({ label, value }, index) => (
          <Row key={label} gap={6}>
            <View style={[styles.swatch, { backgroundColor: colors[SLICE_COLORS[index]] }]} />
            <AppText variant="caption">{`${label} ${value}%`}</AppText>
          </Row>
        ))}
      </Column>
    </Row>
  );
};

const ChartLine = ({ heights }) => {
  const color = useTheme().colors.primary;
  const positions = heights.map((height, index) => ({
    x: `${((index + 0.5) * 100) / heights.length}%`,
    y: PLOT_HEIGHT - height + 5,
  }));
  return (
    <Svg width="100%" height={PLOT_HEIGHT} style={styles.line} aria-hidden>
      {positions.slice(1).map(({ x, y }, index) => (
        <Line
          key={x}
          x1={positions[index].x}
          y1={positions[index].y}
          x2={x}
          y2={y}
          stroke={color}
          strokeWidth={2}
        />
      ))}
      {positions.map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={4} fill={color} />
      ))}
    </Svg>
  );
};

const AxisChart = ({ points, isLine }) => {
  const { colors } = useTheme();
  const maximum = Math.max(...points.map(({ value }) => value));
  const heights = points.map(({ value }) => (value / maximum) * PLOT_HEIGHT);
  const barColor = isLine ? undefined : colors.steel;
  return (
    <Column gap={4}>
      <Row gap={0} style={[styles.plot, { borderColor: colors.textSecondary }]}>
        {isLine && <ChartLine heights={heights} />}
        {points.map(({ label, value }, index) => (
          <Column key={label} isFilling isCentered accessible aria-label={`${label}: ${value}`}>
            <AppText variant="captionBold" maxFontSizeMultiplier={1.2}>
              {value}
            </AppText>
            <View style={[styles.bar, { height: heights[index], backgroundColor: barColor }]} />
          </Column>
        ))}
      </Row>
      <Row gap={0} aria-hidden style={styles.labels}>
        {points.map(({ label }) => (
          <AppText
            key={label}
            variant="caption"
            isCentered
            maxFontSizeMultiplier={1}
            style={styles.label}
          >
            {label}
          </AppText>
        ))}
      </Row>
    </Column>
  );
};

/** Draws a task's chart as the exam paper prints it, in English. */
const TaskChart = ({ chart: { chartType, title, unit, points } }) => (
  <Card>
    <AppText variant="captionBold" isCentered>{`${title} (${unit})`}</AppText>
    {chartType === 'pie' ? (
      <PieChart points={points} />
    ) : (
      <AxisChart points={points} isLine={chartType === 'line'} />
    )}
  </Card>
);

const styles = StyleSheet.create({
  pie: { justifyContent: 'center' },
  swatch: { width: 12, height: 12, borderRadius: 3 },
  plot: { alignItems: 'flex-end', borderBottomWidth: 1 },
  line: { position: 'absolute', bottom: 0 },
  bar: { width: '60%', borderTopLeftRadius: 6, borderTopRightRadius: 6 },
  labels: { alignItems: 'flex-start' },
  label: { flex: 1, fontSize: 11, lineHeight: 15 },
});

export default TaskChart;
