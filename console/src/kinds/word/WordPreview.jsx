import { Divider, Stack, Typography } from '@mui/material';

import Tag from '../../ui/Tag';
import BilingualText from '../../previews/BilingualText';
import MediaPlayer from '../../previews/MediaPlayer';
import PreviewCard from '../../previews/PreviewCard';
import { LINK_FIELDS } from './linkFields';

const WordPreview = ({ body }) => (
  <PreviewCard>
    <Typography variant="h4" component="p">
      {body.headword}
    </Typography>
    <Stack direction="row" alignItems="center" flexWrap="wrap" gap={1}>
      {body.ipa && <Typography color="text.secondary">/{body.ipa}/</Typography>}
      <Tag label={body.pos} />
      <Tag label={body.cefr} tone="highlight" />
    </Stack>
    <MediaPlayer type="audio" url={body.audioUrl} />
    <Typography lang="bn" variant="h2" component="p">
      {body.meaningBn}
    </Typography>
    <Divider />
    {body.examples?.map(({ textEn, textBn }, index) => (
      <BilingualText key={index} english={textEn} bangla={textBn} />
    ))}
    <Typography variant="body2" color="text.secondary">
      {body.inflectedForms?.join(', ')}
    </Typography>
    {LINK_FIELDS.filter(({ source }) => body[source]?.length > 0).map(({ source, label }) => (
      <Stack key={source} direction="row" alignItems="center" flexWrap="wrap" gap={1}>
        <Typography variant="body2" color="text.secondary">
          {label}
        </Typography>
        {body[source].map((headword, index) => (
          <Tag key={index} label={headword} />
        ))}
      </Stack>
    ))}
  </PreviewCard>
);

export default WordPreview;
