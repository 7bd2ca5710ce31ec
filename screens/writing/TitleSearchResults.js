import { useMemo } from 'react';

import ContentGate from '../../src/ui/ContentGate';
import { createTitleSearch } from '../../src/writing/searchTitles';
import { MODEL_CHUNK_IDS } from '../../src/writing/writingChunks';
import { useModelAnswers } from '../../src/writing/writingQueries';
import MissingCategoriesNotice from './MissingCategoriesNotice';
import ModelAnswerList from './ModelAnswerList';

const TitleSearchResults = ({ text }) => {
  const query = useModelAnswers(MODEL_CHUNK_IDS);
  const searchTitles = useMemo(() => createTitleSearch(query.data ?? []), [query.data]);
  return (
    <ContentGate query={query}>
      {() => (
        <ModelAnswerList
          hasCategoryLabels
          answers={searchTitles(text)}
          isLoadingMore={query.isFetching}
          header={<MissingCategoriesNotice query={query} />}
        />
      )}
    </ContentGate>
  );
};

export default TitleSearchResults;
