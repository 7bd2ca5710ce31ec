import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { describeFeedback } from '../../src/exercises/exerciseTypes';
import ReportButton from '../../src/reports/ReportButton';
import SayItButton from '../../src/speaking/SayItButton';
import SpeakerButton from '../../src/speech/SpeakerButton';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import DoubleTapGuard from '../../src/ui/DoubleTapGuard';
import EntranceView from '../../src/ui/EntranceView';
import Icon from '../../src/ui/Icon';
import Row from '../../src/ui/Row';
import { SCREEN_MARGIN, useTheme } from '../../src/ui/theme';
import Correction from './Correction';

const PRAISE_COUNT = 7;

/** Adds to `textEn` what `exercise` holds about that very text: its clip, or a review card's fields. */
const buildSpokenLine = (textEn, { card, promptEn, audioUrl }) =>
  textEn === card?.textEn ? card : { textEn, audioUrl: textEn === promptEn ? audioUrl : undefined };

const FeedbackPanel = ({ exercise, answer, position, onContinue }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isCorrect, note } = answer;
  const {
    wrongTitle,
    spokenText = exercise.spokenText,
    responseText,
  } = describeFeedback(exercise, answer);
  const { chunkId, reportTarget = chunkId && { targetType: 'exercise', targetId: exercise.id } } =
    exercise;
  const spokenLine = spokenText ? buildSpokenLine(spokenText, exercise) : null;
  const color = isCorrect ? 'success' : 'error';
  const title = isCorrect ? t(`player.praise.${position % PRAISE_COUNT}`) : t(...wrongTitle);

  // On screen, the colour and the icon say that the answer was wrong.
  const announcement = isCorrect ? title : `${t('player.notQuite')} ${title}`;

  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <EntranceView
      offset={80}
      style={[
        styles.panel,
        {
          backgroundColor: colors[`${color}Container`],
          paddingBottom: insets.bottom + SCREEN_MARGIN,
        },
      ]}
    >
      <Row gap={0} style={styles.titleRow}>
        <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} size={30} color={color} />
        <AppText variant="heading" color={color} maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </AppText>
        {spokenLine && (
          <SpeakerButton
            text={spokenText}
            audioUrl={spokenLine.audioUrl}
            color={color}
            fill={null}
          />
        )}
        {spokenLine && <SayItButton lines={[spokenLine]} color={color} fill={null} />}
        {reportTarget && (
          <ReportButton
            {...reportTarget}
            answerText={isCorrect ? undefined : responseText}
            color={color}
          />
        )}
      </Row>
      <ScrollView contentContainerStyle={styles.details}>
        {note && <AppText color="success">{t(`player.notes.${note}`)}</AppText>}
        <Correction exercise={exercise} answer={answer} />
      </ScrollView>
      <DoubleTapGuard>
        <Button
          tone={isCorrect ? 'success' : 'danger'}
          label={t(isCorrect ? 'common.continue' : 'player.understood')}
          onPress={onContinue}
        />
      </DoubleTapGuard>
    </EntranceView>
  );
};

const styles = StyleSheet.create({
  panel: {
    maxHeight: '60%',
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 6,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  titleRow: { minHeight: 48, marginRight: -12 },
  title: { flex: 1, marginLeft: 8 },
  details: { gap: 4, paddingBottom: 12 },
});

export default FeedbackPanel;
