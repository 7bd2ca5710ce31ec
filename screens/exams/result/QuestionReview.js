import { useNavigation } from '@react-navigation/native';
import { useToggle } from '../useDebouncedPress';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { formatGapAnswer } from '../../../src/papers/gapSentences';
import { calculateScore, markQuestion } from '../../../src/papers/marking/markQuestion';
import { buildAssignment, findPassage, replaceItems } from '../../../src/papers/paperParts';
import { sumScores } from '../../../src/papers/scores';
import { restoreWritingDraft } from '../../../src/papers/sittingThunks';
import { getSkillPicture } from '../../../src/papers/skills';
import { usePaperLabels } from '../../../src/papers/usePaperLabels';
import AppText from '../../../src/ui/AppText';
import Button from '../../../src/ui/Button';
import Card from '../../../src/ui/Card';
import Column from '../../../src/ui/Column';
import PictureTile from '../../../src/ui/PictureTile';
import Row from '../../../src/ui/Row';
import Tag from '../../../src/ui/Tag';
import TextButton from '../../../src/ui/TextButton';
import { buildEditorRoute } from '../../../src/writing/assignments';
import TaskChart from '../../../src/writing/TaskChart';
import PassageText from '../PassageText';
import OutcomeCard from './OutcomeCard';

/** The question's passage and its own text, with the key filled in, folded away until asked for. */
const GivenText = ({ paper, question }) => {
  const { t } = usePaperLabels();
  const [isOpen, toggleOpen] = useToggle(false);
  const ownText =
    question.textEn &&
    replaceItems(question, question.textEn, ({ answers: [answer] }) => formatGapAnswer(answer));
  const texts = [findPassage(paper, question)?.textEn, ownText].filter(Boolean);
  if (texts.length === 0) return null;
  return (
    <>
      <TextButton
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        label={t(isOpen ? 'papers.hidePassage' : 'papers.showPassage')}
        aria-expanded={isOpen}
        onPress={toggleOpen}
        style={styles.toggle}
      />
      {isOpen &&
        texts.map((text) => (
          <Card key={text} color="card">
            <PassageText text={text} isTappable />
          </Card>
        ))}
    </>
  );
};

const EditorButton = ({ paper, question, text }) => {
  const { t } = usePaperLabels();
  const dispatch = useDispatch();
  const navigation = useNavigation();

  const handlePress = () => {
    dispatch(restoreWritingDraft(paper, question, text));
    const assignment = { ...buildAssignment(paper, question), bodyEn: question.items[0].modelEn };
    navigation.navigate(...buildEditorRoute({ assignment }));
  };

  return <Button tone="plain" icon="create" label={t('papers.openEditor')} onPress={handlePress} />;
};

/** A marked question, with the outcomes that satisfy `isIncluded`. `onSelfMark` takes an item's id and its self-mark. */
const QuestionReview = ({ paper, question, answer, isIncluded = () => true, onSelfMark }) => {
  const { formatLabel, formatScore, getSkillName } = usePaperLabels();
  const outcomes = markQuestion(question, answer);
  const writtenText = question.type === 'writing' && outcomes[0].response;
  const skillName = getSkillName(question.skill);
  return (
    <Column gap={8}>
      <Row gap={10}>
        <PictureTile picture={getSkillPicture(question.skill)} tint="yellow" size={40} />
        <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.3} style={styles.title}>
          {paper.questions.length > 1 ? `${formatLabel(question)}. ${skillName}` : skillName}
        </AppText>
        <Tag label={formatScore(sumScores([calculateScore(question, answer)]))} />
      </Row>
      <AppText variant="caption" color="textSecondary">
        {question.instructionEn}
      </AppText>
      <GivenText paper={paper} question={question} />
      {question.chart && <TaskChart chart={question.chart} />}
      {outcomes.filter(isIncluded).map((outcome) => (
        <OutcomeCard
          key={outcome.item.id}
          paperId={paper.id}
          question={question}
          outcome={outcome}
          selfMark={answer?.selfMarks[outcome.item.id]}
          onSelfMark={onSelfMark && ((selfMark) => onSelfMark(outcome.item.id, selfMark))}
        />
      ))}
      {Boolean(writtenText) && (
        <EditorButton paper={paper} question={question} text={writtenText} />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  title: { flex: 1 },
  toggle: { alignSelf: 'flex-start', marginVertical: -8 },
});

export default QuestionReview;
