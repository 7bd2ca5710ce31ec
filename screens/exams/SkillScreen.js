import { useSelector } from 'react-redux';

import { usePaperByteCounts, usePatterns, useSkillHistory } from '../../src/papers/paperQueries';
import { buildPracticeKey, selectQuestionScores } from '../../src/papers/resultSlices';
import { sumScores } from '../../src/papers/scores';
import { getSkillPicture, listIndexQuestions } from '../../src/papers/skills';
import { usePaperLabels } from '../../src/papers/usePaperLabels';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Card from '../../src/ui/Card';
import ContentGate from '../../src/ui/ContentGate';
import Header from '../../src/ui/Header';
import ListRow from '../../src/ui/ListRow';
import PictureTile from '../../src/ui/PictureTile';
import Row from '../../src/ui/Row';
import RowGroup from '../../src/ui/RowGroup';
import Screen from '../../src/ui/Screen';
import Tag from '../../src/ui/Tag';
import PaperDownloadRow from './hub/PaperDownloadRow';
import TrendChart from './hub/TrendChart';

const SetRow = ({ set: { paper, question, score, byteCount }, number, onPress }) => {
  const labels = usePaperLabels();
  const { t } = labels;
  const details = [
    labels.getPaperTitle(paper),
    t('papers.marks', { count: question.marks }),
    byteCount > 0 && labels.formatByteCount(byteCount),
  ];
  return (
    <ListRow
      isFlat
      title={t('papers.setTitle', { number })}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={score && <Tag label={labels.formatScore(sumScores([score]))} />}
      onPress={onPress}
    />
  );
};

/** The questions of `params.skill` across the papers of `params.exam`. */
const SkillScreen = ({ navigation, route }) => {
  const { t, getSkillName } = usePaperLabels();
  const { exam, skill } = route.params;
  const query = usePatterns();
  const scoresByKey = useSelector(selectQuestionScores);
  const getByteCount = usePaperByteCounts();
  const patterns = query.data?.filter((pattern) => pattern.exam === exam) ?? [];
  const history = useSkillHistory(patterns.map(({ id }) => id)).get(skill);
  const sets = listIndexQuestions(patterns)
    .filter(({ question }) => question.skill === skill)
    .map(({ paper, question }) => {
      const key = buildPracticeKey(paper.id, question.id);
      return {
        key,
        paper,
        question,
        score: scoresByKey[key]?.score,
        byteCount: getByteCount(paper.id),
      };
    });

  /** After `firstSet`, the practice goes on to the sets that have no score yet. */
  const openPractice = (firstSet) => {
    const queue = [firstSet, ...sets.filter((set) => set !== firstSet && !set.score)];
    navigation.navigate('PaperPractice', {
      queue: queue.map(({ paper, question }) => ({ paperId: paper.id, questionId: question.id })),
    });
  };

  const handleStart = () => {
    const newSets = sets.filter(({ score }) => !score);
    openPractice(newSets.find(({ byteCount }) => byteCount === 0) ?? newSets[0] ?? sets[0]);
  };

  return (
    <Screen
      header={<Header title={getSkillName(skill)} />}
      footer={sets.length > 0 && <Button label={t('papers.startPractice')} onPress={handleStart} />}
    >
      <ContentGate query={query} select={() => sets}>
        {() => (
          <>
            <Card color="banner">
              <Row gap={12}>
                <PictureTile picture={getSkillPicture(skill)} tint="yellow" size={56} />
                <AppText color="onBanner">{t('papers.skillIntroduction')}</AppText>
              </Row>
            </Card>
            {history && <TrendChart scores={history} />}
            <RowGroup>
              {sets.map((set, index) => (
                <SetRow
                  key={set.key}
                  set={set}
                  number={index + 1}
                  onPress={() => openPractice(set)}
                />
              ))}
            </RowGroup>
            <PaperDownloadRow papers={sets.map(({ paper }) => paper)} />
          </>
        )}
      </ContentGate>
    </Screen>
  );
};

export default SkillScreen;
