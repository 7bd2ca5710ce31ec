import { MenuItem } from '@mui/material';
import { identity } from 'lodash-es';

import { useServerChoices } from './choices';
import TextInput from './TextInput';

/** Offers the server's values for the field, or else `choices`: the label of each value. */
const ChoiceInput = ({ choices, formatChoice = identity, ...props }) => {
  const serverChoices = useServerChoices(props.source);
  const entries = choices
    ? Object.entries(choices)
    : serverChoices.map((value) => [value, formatChoice(value)]);
  return (
    <TextInput select {...props}>
      {entries.map(([value, label]) => (
        <MenuItem key={value} value={value}>
          {label}
        </MenuItem>
      ))}
    </TextInput>
  );
};

export default ChoiceInput;
