import { Box, Button, Stack, Typography } from '@mui/material';
import { Link } from 'react-router-dom';

import { useEditorAction } from '../api/useEditorAction';
import { buildItemPath } from '../items/buildItemPath';
import { formatCount } from '../ui/format';
import Tag from '../ui/Tag';

/** Only an exercise can accept the answer in one step. A paper's key is edited through the report's link. */
const ReportedAnswer = ({ item, answer: { text, count } }) => {
  const { mutate, isPending } = useEditorAction(
    'reports/accept-answer',
    'Answer added to the draft. Its reports close when you publish.',
  );
  const isAccepted = item.exercise?.answer.includes(text.trim().normalize());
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
      {isAccepted && (
        <Tag
          tone={item.hasDraft ? 'highlight' : 'success'}
          label={item.hasDraft ? 'Accepted in the draft' : 'Accepted'}
        />
      )}
      {isAccepted && item.hasDraft && (
        <Button component={Link} to={buildItemPath(item.kind, { id: item.id, field: item.field })}>
          Open draft
        </Button>
      )}
      {item.exercise && !isAccepted && (
        <Button
          variant="contained"
          loading={isPending}
          onClick={() => mutate({ exerciseId: item.exercise.id, answerText: text })}
        >
          Accept answer
        </Button>
      )}
    </Stack>
  );
};

export default ReportedAnswer;
