import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectBookmarkedIds } from '../../src/bookmarks/bookmarksSlice';
import { useChunks } from '../../src/content/contentQueries';
import Button from '../../src/ui/Button';
import ChipGroup from '../../src/ui/ChipGroup';
import ContentGate from '../../src/ui/ContentGate';
import Header from '../../src/ui/Header';
import ItemList from '../../src/ui/ItemList';
import MessageView from '../../src/ui/MessageView';
import Screen from '../../src/ui/Screen';
import { listModelChunkIds } from '../writing/categories';
import ModelAnswerList from '../writing/ModelAnswerList';
import DictionaryGate from './DictionaryGate';
import WordRow from './WordRow';

const BookmarkedWords = ({ ids }) => (
  <DictionaryGate>
    {(index) => (
      <ItemList
        data={ids.map((id) => index.findById(id)).filter(Boolean)}
        renderItem={({ item }) => <WordRow entry={item} />}
      />
    )}
  </DictionaryGate>
);

const BookmarkedModelAnswers = ({ ids }) => (
  <ContentGate
    query={useChunks([...new Set(ids.flatMap(listModelChunkIds))])}
    select={(answers) => answers.filter(({ id }) => ids.includes(id))}
  >
    {(answers) => <ModelAnswerList answers={answers} />}
  </ContentGate>
);

const BookmarksScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [targetType, setTargetType] = useState('word');
  const ids = useSelector((state) => selectBookmarkedIds(state, targetType));
  const BookmarkList = targetType === 'word' ? BookmarkedWords : BookmarkedModelAnswers;
  const footer = targetType === 'word' && ids.length > 0 && (
    <Button label={t('wordPractice.title')} onPress={() => navigation.navigate('WordPractice')} />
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
          title={t('bookmarks.emptyTitle')}
          message={t(`bookmarks.empty.${targetType}`)}
        />
      )}
    </Screen>
  );
};

export default BookmarksScreen;
