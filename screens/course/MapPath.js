import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '../../src/ui/theme';

const EDGE_POSITIONS = ['0%', '100%'];

/** One row's part of the path: from the middle of each edge to the node at `nodeX`. */
const MapPath = ({ nodeX, isEntered, isPassed, isLast }) => {
  const { colors } = useTheme();
  const lines = EDGE_POSITIONS.slice(0, isLast ? 1 : 2).map((y2) => ({
    x1: nodeX,
    y1: '50%',
    x2: '50%',
    y2,
    strokeLinecap: 'round',
  }));
  const travelledLines = lines.filter((_, index) => (index === 0 ? isEntered : isPassed));
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        {lines.map((line) => (
          <Line key={line.y2} {...line} stroke={colors.mapPath} strokeWidth={22} />
        ))}
        {travelledLines.map((line) => (
          <Line
            key={`travelled-${line.y2}`}
            {...line}
            stroke={colors.goalProgress}
            strokeWidth={6}
            strokeDasharray="0.1 14"
          />
        ))}
      </Svg>
    </View>
  );
};

export default memo(MapPath);
