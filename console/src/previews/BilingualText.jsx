import { Box, Typography } from '@mui/material';

const BilingualText = ({ english, bangla, variant = 'body1' }) => (
  <Box sx={{ whiteSpace: 'pre-line' }}>
    <Typography variant={variant} component="p">
      {english}
    </Typography>
    <Typography lang="bn" color="text.secondary">
      {bangla}
    </Typography>
  </Box>
);

export default BilingualText;
