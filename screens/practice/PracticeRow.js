import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectAveragePercent, selectPracticeCount } from '../../src/practice/practiceScoresSlice';
import ListRow from '../../src/ui/ListRow';

/** A practice set with the times it was completed and its average score. */
const PracticeRow = ({ sourceId, subtitle, ...props }) => {
  const { t } = useTranslation();
  const count = useSelector((state) => selectPracticeCount(state, sourceId));
  const percent = useSelector((state) => selectAveragePercent(state, sourceId));
  const statisticsText = count > 0 && t('practice.statistics', { count, percent });
  return <ListRow subtitle={[subtitle, statisticsText].filter(Boolean).join('\n')} {...props} />;
};

export default PracticeRow;
