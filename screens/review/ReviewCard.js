import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parseUnitId } from '../../src/course/courseChunks';
import { GAP_MARKER } from '../../src/exercises/types/fill';
import { STEPS } from '../../src/review/cardSchedule';
import { useCardPicture } from '../../src/review/useCardPicture';
import SpeakerButton from '../../src/speech/SpeakerButton';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import Row from '../../src/ui/Row';
import SegmentBar from '../../src/ui/SegmentBar';
import { useTheme } from '../../src/ui/theme';
import { useIsCompact } from '../../src/ui/useIsCompact';
import ListeningControls from '../lesson/ListeningControls';
import CardArtwork from './CardArtwork';

const MAX_LARGE_TEXT_LENGTH = 14;
const MASCOT_POSES = { choose: 'teacher', hear: 'listening', type: 'writing', gap: 'writing' };

const EnglishSide = ({ card: { textEn, pronunciationBn }, audioUrl }) => {
  const { t } = useTranslation();
  return (
    <Row style={styles.centered}>
      <Column isCentered style={styles.shrinking}>
        <AppText
          variant={textEn.length > MAX_LARGE_TEXT_LENGTH ? 'headword' : 'display'}
          color="primary"
          isCentered
          maxFontSizeMultiplier={1.2}
          style={textEn.length <= MAX_LARGE_TEXT_LENGTH && styles.largeWord}
        >
          {textEn}
        </AppText>
        {Boolean(pronunciationBn) && (
          <AppText variant="caption" color="textSecondary" isCentered>
            {t('player.pronunciation', { pronunciationBn })}
          </AppText>
        )}
      </Column>
      <SpeakerButton text={textEn} audioUrl={audioUrl} />
    </Row>
  );
};

const BanglaSide = ({ exercise: { promptBn, promptEn, card } }) => (
  <Column isCentered gap={2}>
    <AppText variant={promptBn.length > MAX_LARGE_TEXT_LENGTH ? 'heading' : 'title'} isCentered>
      {promptBn}
    </AppText>
    {Boolean(promptEn) && (
      <AppText variant="prompt" isCentered>
        {promptEn.replace(GAP_MARKER, '______')}
      </AppText>
    )}
    {card.sentenceBn && (
      <AppText variant="caption" color="textSecondary" isCentered>
        {card.sentenceBn}
      </AppText>
    )}
  </Column>
);

/** The question's side of a card, on top of the round's stack. */
const ReviewCard = ({ question: { exercise, answer, isTextForm }, onAudioFailure }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const { card, audioUrl } = exercise;
  const picture = useCardPicture(parseUnitId(card.chunkId), card.pictureKey);
  const isRecall = exercise.type === 'recall';
  const isHeard = card.step === 'hear' && !isTextForm && !answer;
  // Beside options in Bangla, the picture would give the answer away.
  const isPictureShown = isRecall || Boolean(answer);
  const edgeStyle = { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <View style={styles.stack}>
      {!isCompact && <View style={[styles.edge, styles.farEdge, edgeStyle]} />}
      <View style={[styles.edge, edgeStyle]} />
      <Card color="card" style={[styles.card, isCompact && styles.compactCard]}>
        <Row isSpread>
          <View
            accessible
            aria-label={t('review.stepCount', { count: card.passedStepCount, total: STEPS.length })}
            style={styles.steps}
          >
            <SegmentBar
              segmentCount={STEPS.length}
              filledCount={card.passedStepCount}
              color="lessonProgress"
            />
          </View>
          <AppText variant="caption" color="textSecondary" style={styles.shrinking}>
            {card.elapsedDayCount === undefined
              ? t('review.firstReview')
              : t('review.lastReview', { count: card.elapsedDayCount })}
          </AppText>
        </Row>
        <Column isCentered gap={4} style={styles.face}>
          <CardArtwork
            picture={isPictureShown ? picture : undefined}
            pose={MASCOT_POSES[card.step]}
          />
          {isRecall && <BanglaSide exercise={exercise} />}
          {isHeard && (
            <ListeningControls text={card.textEn} audioUrl={audioUrl} onFailure={onAudioFailure} />
          )}
          {!isRecall && !isHeard && <EnglishSide card={card} audioUrl={audioUrl} />}
          {card.pos && card.step === 'type' && (
            <AppText variant="caption" color="textSecondary">
              {t(`partsOfSpeech.${card.pos}`)}
            </AppText>
          )}
        </Column>
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  stack: { flexGrow: 1 },
  edge: {
    height: 8,
    marginHorizontal: 14,
    marginBottom: -1,
    borderWidth: 2,
    borderBottomWidth: 0,
    borderTopLeftRadius: 12,
    borderTopRightRadius: 12,
  },
  farEdge: { marginHorizontal: 28 },
  card: { flexGrow: 1, gap: 4, borderRadius: 22, paddingTop: 10 },
  compactCard: { gap: 0, paddingTop: 6, paddingBottom: 8 },
  steps: { width: 76 },
  face: { flexGrow: 1, justifyContent: 'center' },
  centered: { justifyContent: 'center', maxWidth: '100%' },
  shrinking: { flexShrink: 1 },
  largeWord: { fontSize: 26, lineHeight: 36 },
});

export default ReviewCard;
