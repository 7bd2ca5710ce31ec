import { FormControlLabel, Switch } from '@mui/material';
import { useController } from 'react-hook-form';

const SwitchInput = ({ source, label, onChange }) => {
  const { field } = useController({ name: source });

  const handleChange = (_, isChecked) => {
    field.onChange(isChecked);
    onChange?.();
  };

  return (
    <FormControlLabel
      label={label}
      control={<Switch checked={Boolean(field.value)} onChange={handleChange} />}
    />
  );
};

export default SwitchInput;
