import { TextField } from '@mui/material';
import { identity } from 'lodash-es';
import { useController } from 'react-hook-form';

import { useProblemProps } from './problems';

/** `format` and `parse` convert between the form's value and the input's text. */
const TextInput = ({ source, hint, format = identity, parse = identity, ...fieldProps }) => {
  const { field } = useController({ name: source });
  return (
    <TextField
      value={format(field.value) ?? ''}
      onChange={({ target }) => field.onChange(parse(target.value))}
      {...useProblemProps(source, hint)}
      {...fieldProps}
    />
  );
};

export default TextInput;
