import Chip from './Chip';
import Row from './Row';

/** A single choice among `values`. */
const ChipGroup = ({ values, selectedValue, getLabel, onSelect }) => (
  <Row role="radiogroup" isWrapping>
    {values.map((value) => (
      <Chip
        key={value}
        role="radio"
        aria-checked={value === selectedValue}
        isSelected={value === selectedValue}
        label={getLabel(value)}
        onPress={() => onSelect(value)}
      />
    ))}
  </Row>
);

export default ChipGroup;
