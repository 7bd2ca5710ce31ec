import { Card, Stack, Typography } from '@mui/material';

const Section = ({ title, children }) => (
  <Card component="section" sx={{ p: 2.5 }}>
    <Stack gap={1.5}>
      <Typography variant="h2">{title}</Typography>
      {children}
    </Stack>
  </Card>
);

export default Section;
