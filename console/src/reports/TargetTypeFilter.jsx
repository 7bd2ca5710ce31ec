import { MenuItem, TextField } from '@mui/material';
import { useListContext } from 'react-admin';

import { TARGET_LABELS } from './targetLabels';

const TargetTypeFilter = () => {
  const { filterValues, setFilters } = useListContext();
  return (
    <TextField
      select
      label="About"
      value={filterValues.targetType ?? ''}
      onChange={({ target }) => setFilters({ ...filterValues, targetType: target.value })}
      slotProps={{ select: { displayEmpty: true }, inputLabel: { shrink: true } }}
      sx={{ width: 240, ml: 'auto' }}
    >
      <MenuItem value="">Anything</MenuItem>
      {Object.entries(TARGET_LABELS).map(([targetType, label]) => (
        <MenuItem key={targetType} value={targetType}>
          {label}
        </MenuItem>
      ))}
    </TextField>
  );
};

export default TargetTypeFilter;
