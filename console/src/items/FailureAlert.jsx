import { Alert, AlertTitle, Box, Button } from '@mui/material';

import { isOutcomeUnknown } from '../api/client';
import { describeField } from '../inputs/problems';
import ConfirmButton from '../ui/ConfirmButton';
import { formatCount } from '../ui/format';

const MAX_LISTED_PROBLEM_COUNT = 8;

const FailureAlert = ({ error, onReload, onRetry }) => {
  if (error.status === 409) {
    return (
      <Alert severity="warning">
        <AlertTitle>Someone else changed this while you were editing</AlertTitle>
        Nothing was overwritten, and your text is still below. Copy it into their version, or drop
        it.
        <Box sx={{ mt: 1, ml: -1 }}>
          <Button href={window.location.href} target="_blank">
            Open their version in a new tab
          </Button>
          <ConfirmButton
            label="Load their version"
            title="Replace your changes?"
            description="Your unsaved changes will be lost."
            onConfirm={onReload}
          />
        </Box>
      </Alert>
    );
  }
  if (isOutcomeUnknown(error)) {
    return (
      <Alert
        severity="warning"
        action={
          <Button onClick={onRetry} sx={{ flexShrink: 0 }}>
            Try again
          </Button>
        }
      >
        <AlertTitle>The server did not confirm this change</AlertTitle>
        It may or may not have been made. Your text is still below, and trying again is safe.
      </Alert>
    );
  }
  const problems = error.body?.problems;
  if (!problems) {
    return (
      <Alert severity="error">
        <AlertTitle>Nothing was saved, and your text is still below</AlertTitle>
        {error.status === 401
          ? 'Your session has ended. Sign in again in another tab, then try again here.'
          : error.message}
      </Alert>
    );
  }
  return (
    <Alert severity="error">
      <AlertTitle>Not saved: {formatCount(problems.length, 'problem')} to fix</AlertTitle>
      <Box component="ul" sx={{ m: 0, pl: 2 }}>
        {problems.slice(0, MAX_LISTED_PROBLEM_COUNT).map(({ field, message }, index) => (
          <li key={index}>
            {field && `${describeField(field)}: `}
            {message}
          </li>
        ))}
      </Box>
      {problems.length > MAX_LISTED_PROBLEM_COUNT && 'The others are beside their fields.'}
    </Alert>
  );
};

export default FailureAlert;
