import { Box, Button, Link, Stack, Typography } from '@mui/material';
import { Link as RouterLink } from 'react-router-dom';

import { useEditorAction } from '../api/useEditorAction';
import { buildItemPath } from '../items/buildItemPath';
import ExercisePreview from '../exercises/ExercisePreview';
import MarkdownText from '../previews/MarkdownText';
import PreviewCard from '../previews/PreviewCard';
import { formatCount, formatInstant } from '../ui/format';
import Tag from '../ui/Tag';
import ReportedAnswer from './ReportedAnswer';

const TARGET_LABELS = {
  exercise: 'Exercise',
  word: 'Dictionary entry',
  teacher_reply: 'Teacher reply',
};

const REASON_LABELS = new Map([
  ['answer_was_right', 'My answer was right'],
  ['wrong_meaning', 'Wrong meaning'],
  ['audio_problem', 'Audio problem'],
  ['incorrect', 'Incorrect'],
  ['offensive', 'Offensive'],
]);

const ReportGroup = ({ group }) => {
  const {
    targetType,
    targetId,
    reporterCount,
    lastReportedAt,
    reasons,
    answers,
    item,
    question,
    replyText,
  } = group;
  const { mutate, isPending } = useEditorAction('reports/resolve', 'Reports closed.');

  return (
    <Stack
      component="article"
      direction={{ md: 'row' }}
      gap={3}
      sx={{ p: 2.5, overflowWrap: 'anywhere', '& + &': { borderTop: 2, borderColor: 'divider' } }}
    >
      <Stack gap={1.5} alignItems="flex-start" sx={{ flex: 1, minWidth: 0 }}>
        <Box>
          <Typography variant="h2">
            {TARGET_LABELS[targetType]} reported by {formatCount(reporterCount, 'learner')}
          </Typography>
          <Typography variant="body2" color="text.secondary">
            Last on {formatInstant(lastReportedAt)}
          </Typography>
        </Box>
        {item && (
          <Link
            component={RouterLink}
            to={buildItemPath(item.kind, { id: item.id, field: item.field })}
            variant="body1"
          >
            {item.title}
          </Link>
        )}
        {!item && !replyText && (
          <Typography color="text.secondary">“{targetId}” no longer exists.</Typography>
        )}
        <Stack direction="row" flexWrap="wrap" gap={1} sx={{ maxWidth: '100%' }}>
          {reasons.map(({ text, count }) => (
            <Tag
              key={text}
              label={`${REASON_LABELS.get(text) ?? text} × ${count}`}
              tone={text === 'offensive' ? 'error' : 'neutral'}
            />
          ))}
        </Stack>
        {item?.exercise &&
          answers.map((answer) => (
            <ReportedAnswer key={answer.text} exerciseId={targetId} answer={answer} />
          ))}
        <Button
          variant="outlined"
          loading={isPending}
          onClick={() => mutate({ targetType, targetId })}
        >
          Close reports
        </Button>
      </Stack>
      <Box sx={{ flex: 1, minWidth: 0 }}>
        {item?.exercise && <ExercisePreview exercise={item.exercise} />}
        {replyText && (
          <PreviewCard>
            <Typography fontWeight={700}>{question}</Typography>
            <MarkdownText text={replyText} />
          </PreviewCard>
        )}
      </Box>
    </Stack>
  );
};

export default ReportGroup;
