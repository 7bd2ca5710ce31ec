import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatAnswer, formatResponse, markDifferingWords } from '../../src/exercises/checkAnswer';
import ReportButton from '../../src/reports/ReportButton';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import EntranceView from '../../src/ui/EntranceView';
import Icon from '../../src/ui/Icon';
import Row from '../../src/ui/Row';
import { SCREEN_MARGIN, useTheme } from '../../src/ui/theme';

const CorrectAnswerText = ({ exercise, response }) => (
  <AppText variant="heading">
    {markDifferingWords(
      formatAnswer(exercise),
      formatResponse(exercise, response),
      exercise.isStrict,
    ).flatMap(({ word, isDifferent }, index) => [
      index > 0 && ' ',
      isDifferent ? (
        <AppText key={index} variant="heading" style={styles.underline}>
          {word}
        </AppText>
      ) : (
        word
      ),
    ])}
  </AppText>
);

const FeedbackPanel = ({ exercise, answer: { isCorrect, response }, isReportable, onContinue }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMatch = exercise.type === 'match';
  const color = isCorrect ? 'success' : 'error';
  const wrongTitle = isMatch ? t('player.wrongPairs', { count: response }) : t('player.wrong');
  const title = isCorrect ? t('player.correct') : wrongTitle;
  const isCorrectionShown = !isCorrect && !isMatch;

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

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
      <Row style={styles.titleRow}>
        <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} size={28} color={color} />
        <AppText variant="heading" color={color} style={styles.title}>
          {title}
        </AppText>
        {isReportable && (
          <ReportButton
            targetType="exercise"
            targetId={exercise.id}
            answerText={isCorrectionShown ? response : undefined}
            color={color}
          />
        )}
      </Row>
      <ScrollView contentContainerStyle={styles.details}>
        {isCorrectionShown && <CorrectAnswerText exercise={exercise} response={response} />}
        {Boolean(exercise.explanationBn) && <AppText>{exercise.explanationBn}</AppText>}
      </ScrollView>
      <Button
        tone={isCorrect ? 'success' : 'danger'}
        label={t(isCorrect ? 'common.continue' : 'player.understood')}
        onPress={onContinue}
      />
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
  title: { flex: 1 },
  details: { gap: 4, paddingBottom: 12 },
  underline: { textDecorationLine: 'underline' },
});

export default FeedbackPanel;
