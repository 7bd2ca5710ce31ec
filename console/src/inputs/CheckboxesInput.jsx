import { Checkbox, FormControl, FormControlLabel, FormGroup, FormLabel } from '@mui/material';
import { union, xor } from 'lodash-es';
import { useController } from 'react-hook-form';

import ProblemText from './ProblemText';

/** A selected value that `choices` no longer has stays visible, so that it can be cleared. */
const CheckboxesInput = ({ source, label, choices, formatChoice = String }) => {
  const { field } = useController({ name: source });
  const values = field.value ?? [];
  return (
    <FormControl component="fieldset">
      <FormLabel component="legend">{label}</FormLabel>
      <FormGroup row>
        {union(choices, values).map((choice) => (
          <FormControlLabel
            key={choice}
            label={formatChoice(choice)}
            control={<Checkbox checked={values.includes(choice)} />}
            onChange={() => field.onChange(xor(values, [choice]))}
          />
        ))}
      </FormGroup>
      <ProblemText source={source} />
    </FormControl>
  );
};

export default CheckboxesInput;
