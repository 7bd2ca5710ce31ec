import { Button, Typography } from '@mui/material';

import MediaPlayer from '../../previews/MediaPlayer';
import PreviewCard from '../../previews/PreviewCard';

const AdCampaignPreview = ({ body }) =>
  ['Bn', 'En'].map((language) => (
    <PreviewCard key={language}>
      <Typography variant="caption" color="text.secondary">
        {body.sponsorName}
      </Typography>
      <MediaPlayer type="image" url={body.imageUrl} />
      <Typography variant="h2" component="p">
        {body[`title${language}`]}
      </Typography>
      <Typography>{body[`body${language}`]}</Typography>
      <Button variant="contained" inert>
        {body[`action${language}`]}
      </Button>
    </PreviewCard>
  ));

export default AdCampaignPreview;
