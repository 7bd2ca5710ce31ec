import { Check } from '@mui/icons-material';
import { Stack } from '@mui/material';

const AnswerOption = ({ isCorrect, children }) => (
  <Stack
    direction="row"
    justifyContent="space-between"
    gap={1}
    sx={{
      typography: 'body1',
      px: 1.5,
      py: 0.75,
      border: 2,
      borderBottomWidth: 4,
      borderRadius: '16px',
      borderColor: isCorrect ? 'success.main' : 'divider',
      bgcolor: isCorrect ? 'container.success' : 'background.paper',
    }}
  >
    {children}
    {isCorrect && <Check color="success" titleAccess="Correct" />}
  </Stack>
);

export default AnswerOption;
