import { useMemo } from 'react';

import { useAvailableChunks } from '../../src/content/contentQueries';
import ContentGate from '../../src/ui/ContentGate';
import { createTitleSearch } from '../../src/writing/searchTitles';
import { buildModelsChunkId } from '../../src/writing/writingChunks';
import { CATEGORIES } from './categories';
import MissingCategoriesNotice from './MissingCategoriesNotice';
import ModelAnswerList from './ModelAnswerList';

const TitleSearchResults = ({ text }) => {
  const query = useAvailableChunks(CATEGORIES.map(buildModelsChunkId));
  const searchTitles = useMemo(() => createTitleSearch(query.data ?? []), [query.data]);
  return (
    <ContentGate query={query}>
      {() => (
        <ModelAnswerList
          hasCategoryLabels
          answers={searchTitles(text)}
          header={<MissingCategoriesNotice query={query} />}
        />
      )}
    </ContentGate>
  );
};

export default TitleSearchResults;
