import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useStartQuiz } from '../../src/player/useStartQuiz';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import Mascot from '../../src/ui/Mascot';
import Row from '../../src/ui/Row';
import { useIsTextLarge } from '../../src/ui/useIsTextLarge';

const CARDS_PER_MINUTE = 3;

/** The headline of a review screen. With exercises in its `plan`, it describes and starts that round. */
const RoundCard = ({ plan, pose, title, message, isStale }) => {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const startQuiz = useStartQuiz();
  const { length } = plan.exercises;
  const [newCount, repeatedCount] = [plan.newWords.length, length - plan.newWords.length];
  const roundText = [
    repeatedCount > 0 && t('review.repeatedCount', { count: repeatedCount }),
    newCount > 0 && t('review.newCount', { count: newCount }),
    t('review.minutes', { count: Math.ceil(length / CARDS_PER_MINUTE) }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card color="banner" style={styles.card}>
      <Row gap={12}>
        <Column isFilling gap={2}>
          <AppText role="heading" variant="heading" color="onBanner">
            {title}
          </AppText>
          <AppText variant="caption" color="onBannerSecondary">
            {length > 0 ? roundText : message}
          </AppText>
        </Column>
        <Mascot pose={pose} size={isTextLarge ? 56 : 92} hasDisc />
      </Row>
      {length > 0 && (
        <Button
          tone="highlight"
          icon="play"
          label={t('review.start')}
          isBusy={isStale}
          onPress={() => startQuiz(plan)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: 12, borderRadius: 22 } });

export default RoundCard;
