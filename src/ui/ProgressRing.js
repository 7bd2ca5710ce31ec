import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from './theme';

/** A decorative ring around `children`. `progress` is from 0 to 1; the colours are theme tokens. */
const ProgressRing = ({
  progress,
  size,
  thickness = 7,
  color = 'lessonProgress',
  trackColor = 'border',
  children,
}) => {
  const { colors } = useTheme();
  const centre = size / 2;
  const radius = centre - thickness / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: centre, cy: centre, r: radius, fill: 'none', strokeWidth: thickness };
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          {trackColor && <Circle {...circleProps} stroke={colors[trackColor]} />}
          {progress > 0 && (
            <Circle
              {...circleProps}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference * progress, circumference]}
              transform={`rotate(-90 ${centre} ${centre})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });

export default ProgressRing;
