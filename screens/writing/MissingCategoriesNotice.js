import { useTranslation } from 'react-i18next';

import MissingContentNotice from '../../src/ui/MissingContentNotice';
import { buildModelsChunkId } from '../../src/writing/writingChunks';
import { CATEGORIES } from './categories';

/** Names the categories whose chunks `query`, from useAvailableChunks, lacks. */
const MissingCategoriesNotice = ({ query }) => {
  const { t } = useTranslation();
  const names = CATEGORIES.filter((category) =>
    query.missingChunkIds.includes(buildModelsChunkId(category)),
  ).map((category) => t(`writing.categories.${category}`));
  return (
    <MissingContentNotice
      query={query}
      message={t('writing.missingCategories', { names: names.join(', ') })}
    />
  );
};

export default MissingCategoriesNotice;
