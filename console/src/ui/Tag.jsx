import { Chip } from '@mui/material';

const STYLES_BY_TONE = {
  neutral: { bgcolor: 'container.primary' },
  success: { bgcolor: 'container.success', color: 'success.main' },
  error: { bgcolor: 'container.error', color: 'error.main' },
  highlight: { bgcolor: 'secondary.main', color: 'secondary.contrastText' },
};

const Tag = ({ label, tone = 'neutral' }) =>
  label ? (
    <Chip size="small" label={label} sx={{ fontWeight: 700, ...STYLES_BY_TONE[tone] }} />
  ) : null;

export default Tag;
