import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectMissedWordIds } from '../../src/practice/missedWordsSlice';
import { selectBookmarkedIds } from '../../src/bookmarks/bookmarksSlice';
import { useStartQuiz } from '../../src/player/useStartQuiz';
import { buildWordQuizPlan, buildWordQuizSourceId } from '../../src/practice/wordQuiz';
import { getRowTint } from '../../src/ui/colors';
import Header from '../../src/ui/Header';
import Screen from '../../src/ui/Screen';
import SectionTitle from '../../src/ui/SectionTitle';
import { useToast } from '../../src/ui/ToastProvider';
import DictionaryGate from '../dictionary/DictionaryGate';
import PracticeRow from './PracticeRow';

const LEVEL_PICTURES = {
  A1: 'red-apple',
  A2: 'basket',
  B1: 'backpack',
  B2: 'newspaper',
  C1: 'briefcase',
  C2: 'crown',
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
        picture="bookmark"
        tint="red"
        title={t('wordPractice.bookmarked')}
        subtitle={t('wordPractice.wordCount', { count: bookmarkedIds.length })}
        onPress={() => startWordQuiz(index, 'bookmarks')}
      />
      <SectionTitle title={t('wordPractice.byLevel')} />
      {Object.entries(LEVEL_PICTURES).map(([level, picture], rowIndex) => (
        <PracticeRow
          key={level}
          sourceId={buildWordQuizSourceId(level)}
          picture={picture}
          tint={getRowTint(rowIndex)}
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
