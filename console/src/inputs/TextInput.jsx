import { TextField } from '@mui/material';
import { identity } from 'lodash-es';
import { useController } from 'react-hook-form';

import { useProblemProps } from './problems';

/** `format` and `parse` convert between the form's value and the input's text. */
const TextInput = ({
  source,
  hint,
  format = identity,
  parse = identity,
  onValueChange,
  ...fieldProps
}) => {
  const { field } = useController({ name: source });

  const handleChange = ({ target }) => {
    const value = parse(target.value);
    field.onChange(value);
    onValueChange?.(value);
  };

  return (
    <TextField
      value={format(field.value) ?? ''}
      onChange={handleChange}
      {...useProblemProps(source, hint)}
      {...fieldProps}
    />
  );
};

export default TextInput;
