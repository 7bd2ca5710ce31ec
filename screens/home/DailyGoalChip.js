import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';

import { selectTodayXp } from '../../src/progress/progressSelectors';
import AppText from '../../src/ui/AppText';
import Column from '../../src/ui/Column';
import Picture from '../../src/ui/Picture';
import ProgressBar from '../../src/ui/ProgressBar';
import Row from '../../src/ui/Row';
import { useTheme } from '../../src/ui/theme';

const MIN_WIDTH_FOR_PICTURE = 360;

const DailyGoalChip = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasPicture = useWindowDimensions().width >= MIN_WIDTH_FOR_PICTURE;
  const xp = useSelector(selectTodayXp);
  const goalXp = useSelector((state) => state.settings.dailyGoalXp);
  return (
    <Row
      gap={2}
      style={[styles.chip, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {hasPicture && <Picture picture="high-voltage" size={18} />}
      <Column gap={1} style={styles.progress}>
        <AppText variant="captionBold" maxFontSizeMultiplier={1.15} style={styles.text}>
          {t('home.goalProgress', { xp, goalXp })}
        </AppText>
        <ProgressBar
          progress={xp / goalXp}
          label={t('home.todayGoal')}
          color={xp >= goalXp ? 'lessonProgress' : 'goalProgress'}
          height={6}
        />
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    minHeight: 40,
    paddingHorizontal: 9,
    paddingBottom: 3,
    borderRadius: 20,
    borderWidth: 2,
  },
  progress: { flexShrink: 1 },
  text: { fontSize: 12, lineHeight: 18 },
});

export default DailyGoalChip;
