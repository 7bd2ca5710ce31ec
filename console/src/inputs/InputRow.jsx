import { Stack } from '@mui/material';

const InputRow = ({ children }) => (
  <Stack direction={{ sm: 'row' }} alignItems={{ sm: 'flex-start' }} gap={1.5}>
    {children}
  </Stack>
);

export default InputRow;
