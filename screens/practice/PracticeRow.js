import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ListRow from '../../src/ui/ListRow';

/** A practice set with the times it was completed and its average score. */
const PracticeRow = ({ sourceId, subtitle, ...props }) => {
  const { t } = useTranslation();
  const statistics = useSelector((state) => state.practice.statistics[sourceId]);
  const statisticsText =
    statistics &&
    t('practice.statistics', {
      count: statistics.count,
      percent: Math.round(statistics.percentSum / statistics.count),
    });
  return <ListRow subtitle={[subtitle, statisticsText].filter(Boolean).join('\n')} {...props} />;
};

export default PracticeRow;
