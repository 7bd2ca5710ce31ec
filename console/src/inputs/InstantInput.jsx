import { Stack, TextField } from '@mui/material';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { formatDhakaInput, parseDhakaInput } from '../ui/format';
import { useProblemProps } from './problems';

const SLOT_PROPS = { inputLabel: { shrink: true }, htmlInput: { max: '9999-12-31' } };

/** Edits an optional instant as a date and a time in Dhaka. A date without a time takes `defaultTime`. */
const InstantInput = ({ source, label, defaultTime }) => {
  const { field } = useController({ name: source });
  const [typedParts, setTypedParts] = useState(['', '']);
  const parseParts = ([date, time]) =>
    date ? parseDhakaInput(`${date}T${time || defaultTime}`) : null;
  const isTyped = parseParts(typedParts) === (field.value ?? null);
  const [date, time = ''] = isTyped ? typedParts : formatDhakaInput(field.value).split('T');

  const setParts = (parts) => {
    setTypedParts(parts);
    field.onChange(parseParts(parts));
  };

  return (
    <Stack direction="row" gap={1} sx={{ flex: 1 }}>
      <TextField
        type="date"
        label={`${label} date`}
        value={date}
        onChange={({ target }) => setParts([target.value, time])}
        slotProps={SLOT_PROPS}
        {...useProblemProps(source, 'Optional')}
      />
      <TextField
        type="time"
        label={`${label} time`}
        value={time}
        onChange={({ target }) => setParts([date, target.value])}
        slotProps={{ inputLabel: SLOT_PROPS.inputLabel }}
        helperText={`In Dhaka; ${defaultTime} if empty`}
      />
    </Stack>
  );
};

export default InstantInput;
