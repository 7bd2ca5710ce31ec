import { ArrowDownward, ArrowUpward, ExpandLess, ExpandMore } from '@mui/icons-material';
import { Box, ButtonBase, IconButton, Stack, Typography } from '@mui/material';
import { upperFirst } from 'lodash-es';
import { use } from 'react';
import { useWatch } from 'react-hook-form';

import ConfirmButton from '../ui/ConfirmButton';
import { formatCount } from '../ui/format';
import Tag from '../ui/Tag';
import { useScrollToLinkedField } from './linkedField';
import { isWithinField, ProblemsContext } from './problems';
import ProblemText from './ProblemText';

const ListEntry = ({
  source,
  name,
  summarize,
  isOpen,
  isLocked,
  onToggle,
  onMoveUp,
  onMoveDown,
  onRemove,
  children,
}) => {
  const entry = useWatch({ name: source });
  const problemCount = use(ProblemsContext).filter(({ field }) =>
    isWithinField(field, source),
  ).length;
  const elementRef = useScrollToLinkedField(source);
  const ToggleIcon = isOpen ? ExpandLess : ExpandMore;

  return (
    <Box
      ref={elementRef}
      role="group"
      aria-label={upperFirst(name)}
      sx={{
        border: 1,
        borderRadius: 1,
        borderColor: isOpen && summarize ? 'primary.main' : 'divider',
      }}
    >
      <Stack direction="row" alignItems="center" inert={isLocked} sx={{ pr: 0.5 }}>
        <ButtonBase
          disabled={!summarize}
          aria-expanded={summarize && isOpen}
          onClick={onToggle}
          focusRipple
          sx={{ flex: 1, minWidth: 0, justifyContent: 'flex-start', gap: 1, px: 1.5, py: 1.25 }}
        >
          {summarize && <ToggleIcon color="action" />}
          <Typography variant="h3" component="span" color="text.primary" sx={{ flexShrink: 0 }}>
            {upperFirst(name)}
          </Typography>
          <Typography component="span" variant="body2" color="text.secondary" noWrap>
            {entry && summarize?.(entry)}
          </Typography>
          {problemCount > 0 && <Tag tone="error" label={formatCount(problemCount, 'problem')} />}
        </ButtonBase>
        <IconButton aria-label={`Move ${name} up`} disabled={!onMoveUp} onClick={onMoveUp}>
          <ArrowUpward fontSize="small" />
        </IconButton>
        <IconButton aria-label={`Move ${name} down`} disabled={!onMoveDown} onClick={onMoveDown}>
          <ArrowDownward fontSize="small" />
        </IconButton>
        <ConfirmButton
          label="Remove"
          aria-label={`Remove ${name}`}
          title={`Remove ${name}?`}
          description="Everything in it is removed too."
          color="error"
          size="small"
          onConfirm={onRemove}
        />
      </Stack>
      {isOpen && (
        <Stack gap={1} sx={{ px: 1.5, pb: 1.5 }}>
          <ProblemText source={source} />
          {children}
        </Stack>
      )}
    </Box>
  );
};

export default ListEntry;
