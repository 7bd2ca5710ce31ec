import { useTranslation } from 'react-i18next';

import { EXAMS } from '../../src/exams/mockExam';
import ChipGroup from '../../src/ui/ChipGroup';

export const ALL_EXAMS = 'all';

export const filterByExam = (items, exam) =>
  items.filter(({ exams }) => exam === ALL_EXAMS || exams.includes(exam));

const ExamFilter = ({ exam, onSelect }) => {
  const { t } = useTranslation();
  return (
    <ChipGroup
      values={[ALL_EXAMS, ...Object.keys(EXAMS)]}
      selectedValue={exam}
      getLabel={(name) => t(`exams.names.${name}`)}
      onSelect={onSelect}
    />
  );
};

export default ExamFilter;
