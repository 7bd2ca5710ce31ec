import { LinearProgress, Stack, Typography } from '@mui/material';

const STAGE_LABELS = {
  uploading: 'Uploading the file…',
  reading: 'Reading the file…',
  checking: 'Checking the rows…',
  publishing: 'Publishing… This continues if you leave the page.',
};

/** `job` is null until the upload ends. */
const ImportProgress = ({ job }) => {
  const label = STAGE_LABELS[job?.stage ?? 'uploading'];
  return (
    <Stack gap={1} role="status">
      <Typography>{label}</Typography>
      <LinearProgress
        aria-label={label}
        variant={job?.stage === 'publishing' ? 'determinate' : 'indeterminate'}
        value={100 * (job?.progress ?? 0)}
        sx={{ height: 8, borderRadius: 1 }}
      />
    </Stack>
  );
};

export default ImportProgress;
