import { useTranslation } from 'react-i18next';

import MissingContentNotice from '../../src/ui/MissingContentNotice';
import { CATEGORIES, listCategoryChunkIds } from '../../src/writing/writingChunks';

/** Names the categories whose chunks `query`, from useAvailableChunks, lacks. */
const MissingCategoriesNotice = ({ query }) => {
  const { t } = useTranslation();
  const names = CATEGORIES.filter((category) =>
    listCategoryChunkIds(category).some((id) => query.missingChunkIds.includes(id)),
  ).map((category) => t(`writing.categories.${category}`));
  return (
    <MissingContentNotice
      query={query}
      message={t('writing.missingCategories', { names: names.join(', ') })}
    />
  );
};

export default MissingCategoriesNotice;
