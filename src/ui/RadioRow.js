import Icon from './Icon';
import ListRow from './ListRow';

const RadioRow = ({ isSelected, ...props }) => (
  <ListRow
    role="radio"
    aria-checked={isSelected}
    tone={isSelected ? 'selected' : 'plain'}
    trailing={
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
    }
    {...props}
  />
);

export default RadioRow;
