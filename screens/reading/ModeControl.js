import { useTranslation } from 'react-i18next';

import SegmentedControl from '../../src/ui/SegmentedControl';

const MODE_ICONS = { read: 'book', listen: 'headset' };

/** Chooses between reading a text and hearing it with the text hidden. */
const ModeControl = ({ mode, onSelect }) => {
  const { t } = useTranslation();
  const options = Object.entries(MODE_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`reading.modes.${value}`),
  }));
  return <SegmentedControl options={options} selectedValue={mode} onSelect={onSelect} />;
};

export default ModeControl;
