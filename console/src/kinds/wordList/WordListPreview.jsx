import { Stack } from '@mui/material';

import PreviewCard from '../../previews/PreviewCard';
import Tag from '../../ui/Tag';

const WordListPreview = ({ body }) => (
  <PreviewCard>
    <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1 }}>
      {body.wordIds?.map((wordId, index) => (
        <Tag key={index} label={wordId.split(':')[0]} />
      ))}
    </Stack>
  </PreviewCard>
);

export default WordListPreview;
