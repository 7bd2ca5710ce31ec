import { StyleSheet, View } from 'react-native';

import IconTile from '../../src/ui/IconTile';
import { useTheme } from '../../src/ui/theme';

const METRIC_TILES = {
  lessons: { icon: 'footsteps', color: 'listening' },
  streak: { icon: 'flame', color: 'twisters' },
  perfect: { icon: 'star', color: 'writing' },
  xp: { icon: 'flash', color: 'teacher' },
  units: { icon: 'trophy', color: 'dictionary' },
  mistakes: { icon: 'bandage', color: 'mistakes' },
  bookmarks: { icon: 'bookmark', color: 'listening' },
  goals: { icon: 'locate', color: 'writing' },
  dayXp: { icon: 'rocket', color: 'teacher' },
};

const BadgeMedal = ({ metric, isEarned, size = 52 }) => {
  const { colors } = useTheme();
  const { icon, color } = METRIC_TILES[metric];
  return (
    <View style={[styles.ring, { backgroundColor: colors[isEarned ? 'highlight' : 'border'] }]}>
      <IconTile
        icon={icon}
        color={isEarned ? color : 'disabledBorder'}
        iconColor={isEarned ? 'onFeature' : 'textSecondary'}
        size={size}
        isRound
      />
    </View>
  );
};

const styles = StyleSheet.create({ ring: { padding: 4, borderRadius: 999 } });

export default BadgeMedal;
