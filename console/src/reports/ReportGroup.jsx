import { Box, Button, Link, Stack, Typography } from '@mui/material';
import { lowerCase, upperFirst } from 'lodash-es';
import { useListContext } from 'react-admin';
import { Link as RouterLink } from 'react-router-dom';

import { useEditorAction } from '../api/useEditorAction';
import { buildItemPath } from '../items/buildItemPath';
import ExercisePreview from '../exercises/ExercisePreview';
import MarkdownText from '../previews/MarkdownText';
import PreviewCard from '../previews/PreviewCard';
import { formatCount, formatInstant } from '../ui/format';
import Tag from '../ui/Tag';
import ReportedAnswer from './ReportedAnswer';
import { TARGET_LABELS } from './targetLabels';

const REASON_CODE_PATTERN = /^[a-z_]+$/;

// The app sends a code such as wrong_meaning. Any other reason is a learner's own text.
const formatReason = (reason) => {
  if (reason === 'answer_was_right') return 'My answer was right';
  return REASON_CODE_PATTERN.test(reason) ? upperFirst(lowerCase(reason)) : reason;
};

const CLOSE_ACTION = {
  label: 'Close reports',
  name: 'reports/resolve',
  successMessage: 'Reports closed. You can reopen them under Closed.',
};
const REOPEN_ACTION = {
  label: 'Reopen reports',
  name: 'reports/reopen',
  successMessage: 'Reports reopened.',
};

const buildLearnerSearchPath = (name) =>
  `/learners?${new URLSearchParams({ filter: JSON.stringify({ q: name }) })}`;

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
  const isClosed = useListContext().filterValues.status === 'closed';
  const { label, name, successMessage } = isClosed ? REOPEN_ACTION : CLOSE_ACTION;
  const { mutate, isPending } = useEditorAction(name, successMessage);
  const isName = targetType === 'display_name';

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
            {TARGET_LABELS[targetType] ?? 'Item'} reported by{' '}
            {formatCount(reporterCount, 'learner')}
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
        {isName && (
          <Link component={RouterLink} to={buildLearnerSearchPath(targetId)} variant="body1">
            Find the learner named “{targetId}”
          </Link>
        )}
        {!item && !replyText && !isName && (
          <Typography color="text.secondary">“{targetId}” no longer exists.</Typography>
        )}
        <Stack direction="row" flexWrap="wrap" gap={1} sx={{ maxWidth: '100%' }}>
          {reasons.map(({ text, count }) => (
            <Tag
              key={text}
              label={`${formatReason(text)} × ${count}`}
              tone={text === 'offensive' ? 'error' : 'neutral'}
            />
          ))}
        </Stack>
        {item &&
          answers.map((answer) => <ReportedAnswer key={answer.text} item={item} answer={answer} />)}
        <Button
          variant="outlined"
          loading={isPending}
          onClick={() => mutate({ targetType, targetId, lastReportedAt })}
        >
          {label}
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
