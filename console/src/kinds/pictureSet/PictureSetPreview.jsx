import { Stack, Typography } from '@mui/material';

import PreviewCard from '../../previews/PreviewCard';
import SvgImage from './SvgImage';

const PictureSetPreview = ({ body }) => (
  <PreviewCard>
    <Stack direction="row" flexWrap="wrap" gap={2}>
      {body.words.map(({ textEn, svg }, index) => (
        <Stack key={index} alignItems="center" width={84}>
          <SvgImage svg={svg} />
          <Typography variant="body2" textAlign="center">
            {textEn}
          </Typography>
        </Stack>
      ))}
    </Stack>
  </PreviewCard>
);

export default PictureSetPreview;
