import { StyleSheet } from 'react-native';

import { calculateFraction } from '../../../src/papers/scores';
import { getSkillPicture } from '../../../src/papers/skills';
import { usePaperLabels } from '../../../src/papers/usePaperLabels';
import AppText from '../../../src/ui/AppText';
import Card from '../../../src/ui/Card';
import Column from '../../../src/ui/Column';
import FlatPressable from '../../../src/ui/FlatPressable';
import Icon from '../../../src/ui/Icon';
import Picture from '../../../src/ui/Picture';
import ProgressBar from '../../../src/ui/ProgressBar';
import Row from '../../../src/ui/Row';
import { useTheme } from '../../../src/ui/theme';

const MARKERS = {
  app: { icon: 'phone-portrait', tint: 'greenTint', barColor: 'lessonProgress' },
  self: { icon: 'person', tint: 'violetTint', barColor: 'teacher' },
};

const TRENDS = {
  up: { name: 'trending-up', color: 'success' },
  down: { name: 'trending-down', color: 'error' },
  level: { name: 'arrow-forward', color: 'textSecondary' },
};

const MarksRow = ({ skill, score, trend, isWeak, barColor, onPress }) => {
  const { t, formatScore, getSkillName } = usePaperLabels();
  const name = getSkillName(skill);
  const descriptions = [name, formatScore(score), trend && t(`papers.trends.${trend}`)];
  return (
    <FlatPressable
      aria-label={descriptions.filter(Boolean).join(', ')}
      disabled={!onPress}
      onPress={onPress}
      style={styles.row}
    >
      <Picture picture={getSkillPicture(skill)} size={26} />
      <Column isFilling gap={2}>
        <Row gap={6}>
          <AppText
            variant={isWeak ? 'captionBold' : 'caption'}
            color={isWeak ? 'accent' : 'text'}
            style={styles.name}
          >
            {name}
          </AppText>
          {trend && <Icon {...TRENDS[trend]} size={18} />}
          <AppText variant="captionBold" style={styles.score}>
            {formatScore(score)}
          </AppText>
        </Row>
        <ProgressBar
          label={name}
          progress={calculateFraction(score)}
          color={isWeak ? 'streak' : barColor}
          height={7}
        />
      </Column>
    </FlatPressable>
  );
};

/** The marks that one `marker`, `app` or `self`, gave. `rows` are sums by skill, each with its `trend`. */
const MarksCard = ({ marker, total, rows, weakSkill, onOpenSkill }) => {
  const { t, formatScore } = usePaperLabels();
  const { colors } = useTheme();
  const { icon, tint, barColor } = MARKERS[marker];
  const pickScore = (sum) => ({ marks: sum[`${marker}Marks`], maximum: sum[`${marker}Maximum`] });
  // A trend is that of the whole question type, so it goes beside the larger share of its marks.
  const isMainMarker = (row) => marker === (row.appMaximum >= row.selfMaximum ? 'app' : 'self');
  if (pickScore(total).maximum === 0) return null;
  return (
    <Card style={styles.card}>
      <Row style={[styles.heading, { backgroundColor: colors[tint] }]}>
        <Icon name={icon} size={20} />
        <AppText role="heading" variant="label" style={styles.name}>
          {t(`papers.markers.${marker}`)}
        </AppText>
        <AppText variant="label" style={styles.score}>
          {formatScore(pickScore(total))}
        </AppText>
      </Row>
      {rows
        .filter((row) => pickScore(row).maximum > 0)
        .map((row) => (
          <MarksRow
            key={row.skill}
            skill={row.skill}
            score={pickScore(row)}
            trend={isMainMarker(row) ? row.trend : undefined}
            isWeak={row.skill === weakSkill}
            barColor={barColor}
            onPress={onOpenSkill && (() => onOpenSkill(row.skill))}
          />
        ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, paddingBottom: 8, overflow: 'hidden' },
  heading: { minHeight: 44, paddingHorizontal: 14, paddingVertical: 4, marginBottom: 4 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 4,
  },
  name: { flex: 1 },
  score: { flexShrink: 0 },
});

export default MarksCard;
