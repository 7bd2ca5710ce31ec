import { StyleSheet } from 'react-native';

import Row from '../../src/ui/Row';
import { SCREEN_MARGIN } from '../../src/ui/theme';
import ProfileButton from '../profiles/ProfileButton';
import DailyGoalChip from './DailyGoalChip';
import HeartsChip from './HeartsChip';
import StreakChip from './StreakChip';

const HomeHeader = () => (
  <Row gap={6} isSpread style={styles.header}>
    <ProfileButton />
    <Row gap={6} style={styles.chips}>
      <StreakChip />
      <DailyGoalChip />
      <HeartsChip />
    </Row>
  </Row>
);

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 6 },
  chips: { flexShrink: 1 },
});

export default HomeHeader;
