import { Box } from '@mui/material';

import mascotUrl from '../assets/mascot-wave.svg';
import { MASCOT_DISC_COLOR } from '../theme';

const Mascot = ({ size }) => (
  <Box
    component="img"
    src={mascotUrl}
    alt=""
    sx={{
      width: size,
      height: size,
      p: `${size / 10}px`,
      boxSizing: 'border-box',
      borderRadius: '50%',
      bgcolor: MASCOT_DISC_COLOR,
    }}
  />
);

export default Mascot;
