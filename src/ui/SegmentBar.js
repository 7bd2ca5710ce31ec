import { StyleSheet, View } from 'react-native';

import Row from './Row';
import { useTheme } from './theme';

const SegmentBar = ({ segmentCount, filledCount, color, trackColor = 'border' }) => {
  const { colors } = useTheme();
  return (
    <Row gap={4} aria-hidden>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: colors[index < filledCount ? color : trackColor] },
          ]}
        />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({ segment: { flex: 1, height: 8, borderRadius: 4 } });

export default SegmentBar;
