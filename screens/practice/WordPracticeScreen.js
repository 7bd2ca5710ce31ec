import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectMissedWordIds } from '../../src/practice/missedWordsSlice';
import { selectBookmarkedIds } from '../../src/bookmarks/bookmarksSlice';
import { useStartQuiz } from '../../src/player/useStartQuiz';
import { buildWordQuizPlan, buildWordQuizSourceId } from '../../src/practice/wordQuiz';
import Header from '../../src/ui/Header';
import Screen from '../../src/ui/Screen';
import SectionTitle from '../../src/ui/SectionTitle';
import { useToast } from '../../src/ui/ToastProvider';
import DictionaryGate from '../dictionary/DictionaryGate';
import PracticeRow from './PracticeRow';

const LEVEL_COLORS = {
  A1: 'listening',
  A2: 'listening',
  B1: 'dictionary',
  B2: 'dictionary',
  C1: 'teacher',
  C2: 'teacher',
};

const WordPracticeScreen = () => {
  const { t } = useTranslation();
  const startQuiz = useStartQuiz();
  const showToast = useToast();
  const bookmarkedIds = useSelector((state) => selectBookmarkedIds(state, 'word'));
  const missedWordIds = useSelector(selectMissedWordIds);

  const startWordQuiz = (index, source) => {
    const plan = buildWordQuizPlan({ index, source, bookmarkedIds, missedWordIds });
    if (plan.exercises.length > 0) startQuiz(plan);
    else showToast(t(source === 'bookmarks' ? 'bookmarks.empty.word' : 'content.emptyTitle'));
  };

  const renderSources = (index) => (
    <>
      <PracticeRow
        sourceId={buildWordQuizSourceId('bookmarks')}
        icon="bookmark"
        color="mistakes"
        title={t('wordPractice.bookmarked')}
        subtitle={t('wordPractice.wordCount', { count: bookmarkedIds.length })}
        onPress={() => startWordQuiz(index, 'bookmarks')}
      />
      <SectionTitle title={t('wordPractice.byLevel')} />
      {Object.entries(LEVEL_COLORS).map(([level, color]) => (
        <PracticeRow
          key={level}
          sourceId={buildWordQuizSourceId(level)}
          icon="extension-puzzle"
          color={color}
          title={level}
          subtitle={t(`wordPractice.levels.${level}`)}
          onPress={() => startWordQuiz(index, level)}
        />
      ))}
    </>
  );

  return (
    <Screen gap={8} header={<Header title={t('wordPractice.title')} />}>
      <DictionaryGate>{renderSources}</DictionaryGate>
    </Screen>
  );
};

export default WordPracticeScreen;
