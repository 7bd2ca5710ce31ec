import { Box, Button, Stack, Typography } from '@mui/material';

import { useEditorAction } from '../api/useEditorAction';
import { formatCount } from '../ui/format';

const ReportedAnswer = ({ exerciseId, answer: { text, count } }) => {
  const { mutate, isPending } = useEditorAction(
    'reports/accept-answer',
    'Answer added to the draft. Publish it from Drafts.',
  );
  return (
    <Stack
      direction="row"
      alignItems="center"
      gap={2}
      sx={{ alignSelf: 'stretch', p: 1.5, borderRadius: 1, bgcolor: 'background.default' }}
    >
      <Box sx={{ flex: 1 }}>
        <Typography fontWeight={700}>{text}</Typography>
        <Typography variant="body2" color="text.secondary">
          Answered by {formatCount(count, 'learner')}
        </Typography>
      </Box>
      <Button
        variant="contained"
        loading={isPending}
        onClick={() => mutate({ exerciseId, answerText: text })}
      >
        Accept answer
      </Button>
    </Stack>
  );
};

export default ReportedAnswer;
