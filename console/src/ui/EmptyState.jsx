import { Stack, Typography } from '@mui/material';

import Mascot from './Mascot';

const EmptyState = ({ title, hint }) => (
  <Stack alignItems="center" gap={1} sx={{ p: 6, textAlign: 'center' }}>
    <Mascot size={112} />
    <Typography variant="h2">{title}</Typography>
    <Typography color="text.secondary">{hint}</Typography>
  </Stack>
);

export default EmptyState;
