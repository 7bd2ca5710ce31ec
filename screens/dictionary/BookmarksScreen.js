import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectBookmarkedIds } from '../../src/bookmarks/bookmarksSlice';
import { useAvailableChunks } from '../../src/content/contentQueries';
import { BOOKMARKS_LIST_NAME } from '../../src/review/wordLists';
import Button from '../../src/ui/Button';
import ChipGroup from '../../src/ui/ChipGroup';
import ContentGate from '../../src/ui/ContentGate';
import Header from '../../src/ui/Header';
import MessageView from '../../src/ui/MessageView';
import Screen from '../../src/ui/Screen';
import { listModelChunkIds } from '../../src/writing/writingChunks';
import { buildDestinationRoute } from '../navigation/destinations';
import MissingCategoriesNotice from '../writing/MissingCategoriesNotice';
import ModelAnswerList from '../writing/ModelAnswerList';
import BookmarkedWordList from './BookmarkedWordList';
import RemovedBookmarksView from './RemovedBookmarksView';
import { useBookmarkedWords } from './useBookmarkedWords';

const SOURCE_DESTINATIONS = { word: 'dictionary', model: 'writing' };

const BookmarkedModelAnswers = ({ ids }) => {
  const query = useAvailableChunks([...new Set(ids.flatMap(listModelChunkIds))]);
  if (!query.data) return <ContentGate query={query} />;
  const answers = query.data.filter(({ id }) => ids.includes(id));
  const notice = <MissingCategoriesNotice query={query} />;
  if (answers.length > 0)
    return <ModelAnswerList hasCategoryLabels answers={answers} header={notice} />;
  return query.missingChunkIds.length > 0 ? notice : <RemovedBookmarksView />;
};

const BookmarksScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [targetType, setTargetType] = useState('word');
  const ids = useSelector((state) => selectBookmarkedIds(state, targetType));
  const BookmarkList = targetType === 'word' ? BookmarkedWordList : BookmarkedModelAnswers;
  const { words } = useBookmarkedWords(targetType === 'word' ? ids : []);
  const footer = words.length > 0 && (
    <Button
      label={t('review.list.status.ready')}
      onPress={() => navigation.navigate('WordList', { listName: BOOKMARKS_LIST_NAME })}
    />
  );

  return (
    <Screen isScrollable={false} header={<Header title={t('bookmarks.title')} />} footer={footer}>
      <ChipGroup
        values={['word', 'model']}
        selectedValue={targetType}
        getLabel={(type) => t(`bookmarks.types.${type}`)}
        onSelect={setTargetType}
      />
      {ids.length > 0 ? (
        <BookmarkList ids={ids} />
      ) : (
        <MessageView
          pose="empty"
          title={t('bookmarks.emptyTitle')}
          message={t(`bookmarks.empty.${targetType}`)}
        >
          <Button
            label={t(`bookmarks.browse.${targetType}`)}
            onPress={() =>
              navigation.navigate(...buildDestinationRoute(SOURCE_DESTINATIONS[targetType]))
            }
          />
        </MessageView>
      )}
    </Screen>
  );
};

export default BookmarksScreen;
