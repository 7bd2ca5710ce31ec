import { MenuItem } from '@mui/material';

import TextInput from './TextInput';

/** `choices` is a list of values, or an object with the label of each value. */
const ChoiceInput = ({ choices, ...props }) => {
  const entries = Array.isArray(choices)
    ? choices.map((value) => [value, value])
    : Object.entries(choices);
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
