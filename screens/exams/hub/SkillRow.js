import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { calculateFraction } from '../../../src/papers/scores';
import { getSkillPicture } from '../../../src/papers/skills';
import { usePaperLabels } from '../../../src/papers/usePaperLabels';
import AppText from '../../../src/ui/AppText';
import Column from '../../../src/ui/Column';
import FlatPressable from '../../../src/ui/FlatPressable';
import Icon from '../../../src/ui/Icon';
import PictureTile from '../../../src/ui/PictureTile';
import ProgressBar from '../../../src/ui/ProgressBar';
import Row from '../../../src/ui/Row';
import Tag from '../../../src/ui/Tag';

/** A question type with its latest `score`, or with its `questionCount` if it has none. */
const SkillRow = ({ exam, row: { skill, score, questionCount, isWeak }, tint }) => {
  const { t, formatScore, getSkillName } = usePaperLabels();
  const navigation = useNavigation();
  const name = getSkillName(skill);
  return (
    <FlatPressable
      onPress={() => navigation.navigate('PaperSkill', { exam, skill })}
      style={styles.row}
    >
      <PictureTile picture={getSkillPicture(skill)} tint={tint} size={40} />
      <Column isFilling gap={score ? 4 : 0}>
        <Row>
          <Row isWrapping gap={4} style={styles.name}>
            <AppText variant="label">{name}</AppText>
            {isWeak && <Tag label={t('papers.weak')} fill="errorContainer" color="error" />}
          </Row>
          {score && (
            <AppText variant="captionBold" color="textSecondary" style={styles.score}>
              {formatScore(score)}
            </AppText>
          )}
        </Row>
        {score ? (
          <ProgressBar
            label={name}
            progress={calculateFraction(score)}
            color={isWeak ? 'streak' : 'lessonProgress'}
            height={8}
          />
        ) : (
          <AppText variant="caption" color="textSecondary">
            {t('papers.setCount', { count: questionCount })}
          </AppText>
        )}
      </Column>
      <Icon name="chevron-forward" size={20} color="textSecondary" />
    </FlatPressable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: 7,
  },
  name: { flex: 1 },
  score: { flexShrink: 0 },
});

export default SkillRow;
