import { useSelector } from 'react-redux';

import { selectExamResults } from '../../../src/exams/examResultsSlice';
import { calculateExamScore, calculateTopicScores, getExamName } from '../../../src/exams/mockExam';
import { useLocale } from '../../../src/i18n/useLocale';
import { getGrammarPicture } from '../../../src/pictures/topicPictures';
import { isTestPassed } from '../../../src/progress/xp';
import AppText from '../../../src/ui/AppText';
import Card from '../../../src/ui/Card';
import { getRowTint } from '../../../src/ui/colors';
import Column from '../../../src/ui/Column';
import Header from '../../../src/ui/Header';
import ItemList from '../../../src/ui/ItemList';
import ListRow from '../../../src/ui/ListRow';
import Mascot from '../../../src/ui/Mascot';
import Notice from '../../../src/ui/Notice';
import Row from '../../../src/ui/Row';
import Screen from '../../../src/ui/Screen';
import SectionTitle from '../../../src/ui/SectionTitle';
import LeaveResultsButton from '../../lesson/results/LeaveResultsButton';
import AnswerReviewCard from './AnswerReviewCard';
import TopicScoreRow from './TopicScoreRow';

const ExamResultScreen = ({ navigation, route }) => {
  const { t, getLocalisedField } = useLocale();
  // Only a test that has just ended has more than its id here.
  const { id: resultId, xp, isTimeUp } = route.params.result;
  const result = useSelector((state) => selectExamResults(state).find(({ id }) => id === resultId));
  const score = calculateExamScore(result);
  const topicScores = calculateTopicScores(result);
  const [weakest] = topicScores;

  const summary = (
    <Column gap={12}>
      {isTimeUp && <Notice icon="timer-outline" message={t('exams.timeUp')} />}
      {result.isShortened && <Notice message={t('exams.shortResult')} />}
      <Card color="banner">
        <Row gap={16}>
          <Mascot pose={isTestPassed(score) ? 'cheer' : 'idle'} size={92} hasDisc />
          <Column isFilling>
            <AppText color="onBannerSecondary">{t('exams.yourScore')}</AppText>
            <AppText variant="title" color="onBanner">
              {t('exams.score', score)}
            </AppText>
            {xp > 0 && (
              <AppText variant="label" color="highlight">
                {t('player.earnedXp', { xp })}
              </AppText>
            )}
          </Column>
        </Row>
      </Card>
      {weakest.correct < weakest.total && (
        <ListRow
          tone="selected"
          picture={getGrammarPicture(weakest.topic.id)}
          tint="yellow"
          title={t('exams.weakestTopic')}
          subtitle={getLocalisedField(weakest.topic, 'title')}
          onPress={() => navigation.navigate('GrammarTopic', { topicId: weakest.topic.id })}
        />
      )}
      <SectionTitle title={t('exams.byTopic')} />
      <Card>
        {topicScores.map((topicScore, index) => (
          <TopicScoreRow key={topicScore.topic.id} score={topicScore} tint={getRowTint(index)} />
        ))}
      </Card>
      <SectionTitle title={t('exams.review')} />
    </Column>
  );

  return (
    <Screen
      isScrollable={false}
      footer={xp !== undefined && <LeaveResultsButton />}
      header={<Header title={t(`exams.titles.${getExamName(result.sourceId)}`)} />}
    >
      <ItemList
        isRecycling
        data={result.exercises}
        ListHeaderComponent={summary}
        renderItem={({ item, index }) => (
          <AnswerReviewCard exercise={item} answer={result.answers[index]} />
        )}
      />
    </Screen>
  );
};

export default ExamResultScreen;
