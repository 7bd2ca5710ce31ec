import { Stack } from '@mui/material';

import Tag from '../ui/Tag';

const StatusTags = ({ item: { isPublished, wasPublished, hasDraft } }) => (
  <Stack direction="row" gap={1}>
    {isPublished && <Tag label="Published" tone="success" />}
    {wasPublished && !isPublished && <Tag label="Unpublished" tone="error" />}
    {hasDraft && <Tag label="Draft" tone="highlight" />}
  </Stack>
);

export default StatusTags;
