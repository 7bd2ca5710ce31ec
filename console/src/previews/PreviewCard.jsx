import { Card, Stack } from '@mui/material';

const PreviewCard = ({ children }) => (
  <Card sx={{ p: 2, bgcolor: 'container.study', overflowWrap: 'anywhere' }}>
    <Stack gap={1.25}>{children}</Stack>
  </Card>
);

export default PreviewCard;
