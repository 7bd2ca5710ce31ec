import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  selectDaysUntilReview,
  selectDueCardCount,
  selectReviewedCardCount,
} from '../../src/review/reviewSelectors';
import { useRound } from '../../src/review/useRound';
import {
  BOOKMARKS_LIST_NAME,
  buildListSourceId,
  EXAM_LIST_NAMES,
  LEVELS,
} from '../../src/review/wordLists';
import { getRowTint } from '../../src/ui/colors';
import ContentGate from '../../src/ui/ContentGate';
import Header from '../../src/ui/Header';
import RowGroup from '../../src/ui/RowGroup';
import Screen from '../../src/ui/Screen';
import SectionTitle from '../../src/ui/SectionTitle';
import PracticeRow from '../practice/PracticeRow';
import { LIST_PICTURES } from './listPictures';
import RoundCard from './RoundCard';
import RoundDownloads from './RoundDownloads';
import WordsKnownCard from './WordsKnownCard';

const POSES = {
  due: 'teacher',
  new: 'search',
  missing: 'download',
  done: 'done',
  rest: 'sleeping',
  empty: 'wave',
};

const getStatus = ({ plan, missingChunkIds }, { dueCount, reviewedCount, dayCount }) => {
  if (plan.exercises.length > plan.newWords.length) return 'due';
  if (plan.exercises.length > 0) return 'new';
  if (missingChunkIds.length > 0 && (dueCount > 0 || reviewedCount === 0)) return 'missing';
  if (dayCount === null) return 'empty';
  return reviewedCount > 0 ? 'done' : 'rest';
};

const ReviewScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useRound();
  const dueCount = useSelector(selectDueCardCount);
  const reviewedCount = useSelector(selectReviewedCardCount);
  const dayCount = useSelector(selectDaysUntilReview);
  const chosenListName = useSelector((state) => state.settings.reviewListName);

  const renderLists = (listNames) => (
    <RowGroup>
      {listNames.map((listName, index) => (
        <PracticeRow
          key={listName}
          isFlat
          sourceId={buildListSourceId(listName)}
          picture={LIST_PICTURES[listName]}
          tint={getRowTint(index)}
          title={t(`review.lists.${listName}`)}
          subtitle={listName === chosenListName && t('review.isDailySource')}
          onPress={() => navigation.navigate('WordList', { listName })}
        />
      ))}
    </RowGroup>
  );

  const renderRound = (round) => {
    const status = getStatus(round, { dueCount, reviewedCount, dayCount });
    return (
      <>
        <RoundCard
          plan={round.plan}
          isStale={query.isFetching}
          pose={POSES[status]}
          title={t(`review.status.${status}`, { dueCount })}
          message={t([`review.messages.${status}`, 'review.messages.next'], { count: dayCount })}
        />
        <RoundDownloads chunkIds={round.missingChunkIds} />
        {dayCount !== null && <WordsKnownCard />}
        <SectionTitle title={t('review.byLevel')} />
        {renderLists([...LEVELS, BOOKMARKS_LIST_NAME])}
        <SectionTitle title={t('review.byExam')} />
        {renderLists(EXAM_LIST_NAMES)}
      </>
    );
  };

  return (
    <Screen header={<Header title={t('review.title')} />}>
      <ContentGate query={query}>{renderRound}</ContentGate>
    </Screen>
  );
};

export default ReviewScreen;
