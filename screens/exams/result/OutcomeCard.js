import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { EMPTY_GAP_OPTION } from '../../../src/exercises/types/fill';
import { buildGapSentence, buildTableLine } from '../../../src/papers/gapSentences';
import { isLoss, needsSelfMark, roundMarks } from '../../../src/papers/marking/markQuestion';
import { buildItemId, getItemLetter } from '../../../src/papers/paperParts';
import { usePaperLabels } from '../../../src/papers/usePaperLabels';
import ReportButton from '../../../src/reports/ReportButton';
import AppText from '../../../src/ui/AppText';
import Card from '../../../src/ui/Card';
import Column from '../../../src/ui/Column';
import Icon from '../../../src/ui/Icon';
import Row from '../../../src/ui/Row';
import TappableWords from '../../../src/ui/TappableWords';
import TextButton from '../../../src/ui/TextButton';
import PassageText from '../PassageText';
import SelfMarkControls from './SelfMarkControls';

const MAX_SHOWN_ANSWER_COUNT = 4;
const MAX_REPORTED_LENGTH = 300;

const STATUS_STYLES = {
  correct: { icon: 'checkmark-circle', color: 'success' },
  partial: { icon: 'contrast', color: 'primary' },
  wrong: { icon: 'close-circle', color: 'error' },
  unanswered: { icon: 'remove-circle', color: 'textSecondary' },
  pending: { icon: 'help-circle', color: 'accent' },
};

const getPrompt = (question, { item, context }) => {
  if (question.type === 'gaps') return buildGapSentence(question, item);
  if (question.type === 'table') return buildTableLine(question, item);
  return context ?? item.promptEn;
};

const LabelledText = ({ label, color = 'text', text }) => (
  <AppText color={color}>
    <AppText variant="captionBold" color="textSecondary">{`${label}  `}</AppText>
    {text}
  </AppText>
);

const KeyComparison = ({ question, outcome: { item, response, status, note, position } }) => {
  const { t, formatNumber } = usePaperLabels();
  const formatText = (text) => (text === EMPTY_GAP_OPTION ? t('player.noWord') : text);
  const isOrder = question.type === 'rearrange';
  const answers = isOrder
    ? [formatNumber(position)]
    : item.answers.slice(0, MAX_SHOWN_ANSWER_COUNT);
  return (
    <Column gap={2}>
      {Boolean(response) && (
        <LabelledText
          label={t(isOrder ? 'papers.yourPosition' : 'papers.yourAnswer')}
          color={status === 'pending' ? 'text' : STATUS_STYLES[status].color}
          text={isOrder ? formatNumber(response) : formatText(response)}
        />
      )}
      {(status !== 'correct' || note || question.isOpen) && (
        <LabelledText
          label={t(isOrder ? 'papers.rightPosition' : 'papers.rightAnswer')}
          color="success"
          text={answers.map(formatText).join(answers[0].length > 20 ? '\n' : '  /  ')}
        />
      )}
      {Boolean(note) && (
        <AppText variant="caption" color="accent">
          {t(`papers.notes.${note}`)}
        </AppText>
      )}
    </Column>
  );
};

const ModelComparison = ({ question, outcome: { item, response } }) => {
  const { t } = usePaperLabels();
  const isFlowChart = question.type === 'flow-chart';
  return (
    <>
      {Boolean(response) && (
        <Column>
          <AppText variant="captionBold" color="textSecondary">
            {t(isFlowChart ? 'papers.yourBoxes' : 'papers.yourAnswer')}
          </AppText>
          <AppText>{isFlowChart ? response.replace(/^/gm, '• ') : response}</AppText>
        </Column>
      )}
      <Card color="successContainer" style={styles.model}>
        <AppText variant="captionBold" color="success">
          {t('papers.modelAnswer')}
        </AppText>
        <PassageText text={item.modelEn} isTappable />
      </Card>
    </>
  );
};

/** One marked item. With `onSelfMark`, the learner gives its marks, if they are the learner's to give. */
const OutcomeCard = ({ paperId, question, outcome, selfMark, onSelfMark }) => {
  const { t, formatScore, formatNumber } = usePaperLabels();
  const navigation = useNavigation();
  const { item, status, response, isExtraChange } = outcome;
  const { icon, color } = STATUS_STYLES[status];
  const [marks, maximum] = [outcome.marks, outcome.maximum].map(roundMarks);
  // Without `onSelfMark` the marking has ended, and a pending answer has counted as 0.
  const isAwaitingMarks = status === 'pending' && Boolean(onSelfMark);
  const labelName = status === 'pending' && !onSelfMark ? 'unmarked' : status;
  const prompt = getPrompt(question, outcome);
  const hasLetter =
    question.items.length > 1 && !['punctuation', 'columns'].includes(question.type);
  const topicId = item.grammarTopicId || question.grammarTopicId;
  const isReportedAnswer = status !== 'correct' && !item.modelEn && question.type !== 'rearrange';
  return (
    <Card style={styles.card}>
      <Row gap={6}>
        <Icon name={icon} color={color} />
        <AppText variant="label" color={color} style={styles.status}>
          {hasLetter && `(${getItemLetter(item)}) `}
          {t(`papers.outcomes.${labelName}`)}
        </AppText>
        {!isAwaitingMarks && !outcome.isSpare && (
          <AppText variant="captionBold" color="textSecondary" style={styles.score}>
            {isExtraChange ? formatNumber(marks) : formatScore({ marks, maximum })}
          </AppText>
        )}
        <ReportButton
          targetType="exam_paper"
          targetId={buildItemId(paperId, isExtraChange ? question : item)}
          answerText={(isReportedAnswer && response.slice(0, MAX_REPORTED_LENGTH)) || undefined}
        />
      </Row>
      <Column gap={8} style={styles.body}>
        {Boolean(prompt) && (
          <AppText>
            <TappableWords text={item.hintEn ? `${prompt} (${item.hintEn})` : prompt} />
          </AppText>
        )}
        {item.modelEn ? (
          <ModelComparison question={question} outcome={outcome} />
        ) : (
          <KeyComparison question={question} outcome={outcome} />
        )}
        {Boolean(item.explanationBn || isExtraChange) && (
          <AppText variant="caption" color="textSecondary">
            {item.explanationBn ?? t('papers.extraChange')}
          </AppText>
        )}
        <SelfMarkControls
          outcome={outcome}
          selfMark={selfMark}
          onChange={needsSelfMark(outcome) && onSelfMark}
        />
        {outcome.isUncounted && (
          <AppText variant="caption" color="accent">
            {t('papers.uncounted')}
          </AppText>
        )}
        {Boolean(topicId) && isLoss(outcome) && !isAwaitingMarks && (
          <TextButton
            icon="book-outline"
            label={t('papers.openRule')}
            onPress={() => navigation.navigate('GrammarTopic', { topicId })}
            style={styles.rule}
          />
        )}
      </Column>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0, paddingRight: 0, paddingBottom: 12 },
  status: { flex: 1 },
  score: { flexShrink: 0 },
  body: { paddingRight: 14 },
  model: { gap: 2, padding: 10, borderRadius: 14 },
  rule: { alignSelf: 'flex-start', marginVertical: -8 },
});

export default OutcomeCard;
