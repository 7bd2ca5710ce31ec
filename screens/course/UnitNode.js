import { Animated, StyleSheet, View } from 'react-native';

import IconTile from '../../src/ui/IconTile';
import Picture from '../../src/ui/Picture';
import ProgressRing from '../../src/ui/ProgressRing';
import { useTheme } from '../../src/ui/theme';
import { useLoop } from '../../src/ui/useLoop';

export const NODE_SIZE = 84;
export const CURRENT_NODE_SIZE = 100;

const RING_INSET = 20;
const PULSE_PERIOD_MS = 1600;
const PULSE = { inputRange: [0, 0.5, 1], outputRange: [1, 1.06, 1] };

const APPEARANCES = {
  completed: {
    fill: 'highlight',
    border: 'highlightBorder',
    mark: { icon: 'checkmark', color: 'success' },
  },
  available: { fill: 'primary', border: 'primaryBorder' },
  locked: {
    fill: 'mapNode',
    border: 'border',
    mark: { icon: 'lock-closed', color: 'textSecondary' },
  },
};

const PulsingView = ({ children }) => {
  const scale = useLoop(PULSE_PERIOD_MS).interpolate(PULSE);
  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
};

/** A unit's picture on a disc. An open unit's ring shows `progress`, from 0 to 1. */
const UnitNode = ({ picture, status, progress, isCurrent }) => {
  const { colors } = useTheme();
  const { fill, border, mark } = APPEARANCES[status];
  const size = isCurrent ? CURRENT_NODE_SIZE : NODE_SIZE;
  const discSize = size - RING_INSET;
  const isLocked = status === 'locked';
  const Frame = isCurrent ? PulsingView : View;
  return (
    <Frame>
      <View style={[styles.round, !isLocked && { backgroundColor: colors.surface }]}>
        <ProgressRing
          progress={progress}
          size={size}
          thickness={isCurrent ? 7 : 6}
          trackColor={isLocked ? null : 'border'}
        >
          <View
            style={[
              styles.round,
              styles.disc,
              { width: discSize, height: discSize },
              { backgroundColor: colors[fill], borderColor: colors[border] },
            ]}
          >
            <Picture picture={picture} size={Math.round(discSize * 0.6)} />
          </View>
        </ProgressRing>
      </View>
      {mark && (
        <View style={[styles.round, styles.mark, { borderColor: colors.mapGround }]}>
          <IconTile {...mark} iconColor="onPrimary" size={24} isRound />
        </View>
      )}
    </Frame>
  );
};

const styles = StyleSheet.create({
  round: { borderRadius: 999 },
  disc: { alignItems: 'center', justifyContent: 'center', borderBottomWidth: 4 },
  mark: { position: 'absolute', right: 0, bottom: 2, borderWidth: 2 },
});

export default UnitNode;
