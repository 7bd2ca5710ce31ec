import { Box, Stack, Typography } from '@mui/material';

const Page = ({ title, description, actions, children }) => (
  <Stack gap={2} sx={{ width: '100%', maxWidth: 1400 }}>
    <title>{`${title} · Moyna console`}</title>
    <Stack direction="row" alignItems="center" flexWrap="wrap" gap={2}>
      <Box sx={{ flex: '1 1 260px', overflowWrap: 'anywhere' }}>
        <Typography variant="h1">{title}</Typography>
        <Typography component="div" color="text.secondary">
          {description}
        </Typography>
      </Box>
      {actions}
    </Stack>
    {children}
  </Stack>
);

export default Page;
