import { Box } from '@mui/material';

const MediaPlayer = ({ type, url }) => {
  if (!url) return null;
  if (type === 'image')
    return (
      <Box
        component="img"
        src={url}
        alt="The campaign’s picture"
        sx={{ maxWidth: '100%', maxHeight: 160, objectFit: 'contain', borderRadius: 1 }}
      />
    );
  return (
    <Box
      component="audio"
      controls
      src={url}
      aria-label="Recording"
      sx={{ maxWidth: '100%', height: 40 }}
    />
  );
};

export default MediaPlayer;
