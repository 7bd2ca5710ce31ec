import { Box, Stack, Typography } from '@mui/material';

import ConfirmButton from '../ui/ConfirmButton';
import { formatInstant } from '../ui/format';
import Section from '../ui/Section';

const ACTION_LABELS = {
  publish: 'Published',
  unpublish: 'Unpublished',
  revert: 'Reverted',
  import: 'Spreadsheet import',
};

const PublicationHistory = ({ item, isDisabled, onRevert }) => (
  <Section title="History">
    {item.publications.length === 0 && (
      <Typography variant="body2" color="text.secondary">
        {item.wasPublished ? 'No editor has published a change yet.' : 'Not published yet.'}
      </Typography>
    )}
    {item.publications.map(({ id, action, editorEmail, createdAt, hasPreviousVersion }) => (
      <Stack key={id} direction="row" alignItems="flex-start">
        <Box sx={{ flex: 1, overflowWrap: 'anywhere' }}>
          <Typography variant="h3">{ACTION_LABELS[action]}</Typography>
          <Typography variant="body2" color="text.secondary">
            {editorEmail ?? 'A deleted account'}
            <br />
            {formatInstant(createdAt)}
          </Typography>
        </Box>
        {(hasPreviousVersion || (item.isPublished && !item.isPermanent)) && (
          <ConfirmButton
            label="Revert"
            title="Revert this change?"
            description={
              hasPreviousVersion
                ? `Learners will get the version from before ${formatInstant(createdAt)}. Later publications are undone too. A draft keeps only its own changes.`
                : 'The item was not in the app before this, so it will be unpublished.'
            }
            size="small"
            disabled={isDisabled}
            onConfirm={() => onRevert(id)}
          />
        )}
      </Stack>
    ))}
  </Section>
);

export default PublicationHistory;
