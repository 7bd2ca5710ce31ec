import { calculateExamScore, calculateTopicScores } from '../../../src/exams/mockExam';
import { useLocale } from '../../../src/i18n/useLocale';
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

/** A mock test's score, topics and answers. Only a test that has just ended has an `outcome` with its XP. */
const MockResultView = ({
  title,
  result,
  outcome: { xp, isTimeUp },
  scoreText,
  note,
  getTopicPicture,
  onOpenTopic,
}) => {
  const { t, getLocalisedField } = useLocale();
  const topicScores = calculateTopicScores(result);
  const [weakest] = topicScores;

  const summary = (
    <Column gap={12}>
      {isTimeUp && <Notice icon="timer-outline" message={t('exams.timeUp')} />}
      <Card color="banner">
        <Row gap={16}>
          <Mascot
            pose={isTestPassed(calculateExamScore(result)) ? 'cheer' : 'idle'}
            size={92}
            hasDisc
          />
          <Column isFilling>
            <AppText color="onBannerSecondary">{t('exams.yourScore')}</AppText>
            <AppText variant="title" color="onBanner" maxFontSizeMultiplier={1.1}>
              {scoreText}
            </AppText>
            {xp > 0 && (
              <AppText variant="label" color="highlight">
                {t('player.earnedXp', { xp })}
              </AppText>
            )}
          </Column>
        </Row>
      </Card>
      {Boolean(note) && <Notice message={note} />}
      {weakest.correct < weakest.total && (
        <ListRow
          tone="selected"
          picture={getTopicPicture(weakest.topic.id)}
          tint="yellow"
          title={t('exams.weakestTopic')}
          subtitle={getLocalisedField(weakest.topic, 'title')}
          onPress={() => onOpenTopic(weakest.topic.id)}
        />
      )}
      <SectionTitle title={t('exams.byTopic')} />
      <Card>
        {topicScores.map((topicScore, index) => (
          <TopicScoreRow
            key={topicScore.topic.id}
            score={topicScore}
            picture={getTopicPicture(topicScore.topic.id)}
            tint={getRowTint(index)}
          />
        ))}
      </Card>
      <SectionTitle title={t('exams.review')} />
    </Column>
  );

  return (
    <Screen
      isScrollable={false}
      footer={xp !== undefined && <LeaveResultsButton />}
      header={<Header title={title} />}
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

export default MockResultView;
