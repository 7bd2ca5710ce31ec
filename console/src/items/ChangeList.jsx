import { Box, Stack, Typography } from '@mui/material';
import { useDeferredValue, useMemo } from 'react';

import { describeField } from '../inputs/problems';
import Section from '../ui/Section';
import { listChanges } from './listChanges';

const TEXT_STYLE = { display: 'block', px: 1, py: 0.25, mt: 0.5, borderRadius: 0.5 };

/** Shows what publishing `body` would change for learners. */
const ChangeList = ({ publishedBody, body }) => {
  const deferredBody = useDeferredValue(body);
  const changes = useMemo(
    () => listChanges(publishedBody, deferredBody),
    [publishedBody, deferredBody],
  );
  if (changes.length === 0) return null;
  return (
    <Section title="Publishing will change">
      <Stack gap={1.5} sx={{ maxHeight: 480, overflowY: 'auto', overflowWrap: 'anywhere' }}>
        {changes.map(({ field, before, after }, index) => (
          <Box key={index}>
            <Typography variant="h3">{describeField(field)}</Typography>
            {before && (
              <Typography
                component="del"
                variant="body2"
                sx={{ ...TEXT_STYLE, bgcolor: 'container.error' }}
              >
                {before}
              </Typography>
            )}
            {after && (
              <Typography
                component="ins"
                variant="body2"
                sx={{ ...TEXT_STYLE, bgcolor: 'container.success', textDecoration: 'none' }}
              >
                {after}
              </Typography>
            )}
          </Box>
        ))}
      </Stack>
    </Section>
  );
};

export default ChangeList;
