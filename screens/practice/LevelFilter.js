import { useTranslation } from 'react-i18next';

import ChipGroup from '../../src/ui/ChipGroup';

const LevelFilter = ({ level, onSelect }) => {
  const { t } = useTranslation();
  return (
    <ChipGroup
      values={[1, 2, 3]}
      selectedValue={level}
      getLabel={(value) => t(`practice.levels.${value}`)}
      onSelect={onSelect}
    />
  );
};

export default LevelFilter;
