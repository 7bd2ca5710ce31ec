import { Typography } from '@mui/material';

import BilingualText from '../previews/BilingualText';
import MediaPlayer from '../previews/MediaPlayer';

/** An English text, the lines of Bangla that go with it, and its recording among `clips`. */
const SpokenText = ({ english, banglaLines = [], clips }) => {
  const url = clips?.find(({ text }) => text === english)?.audioUrl;
  return (
    <div>
      <BilingualText english={english} bangla={banglaLines.filter(Boolean).join('\n')} />
      <MediaPlayer type="audio" url={url} />
      {!url && (
        <Typography variant="body2" color="text.secondary">
          No recording: the phone’s voice reads it.
        </Typography>
      )}
    </div>
  );
};

export default SpokenText;
