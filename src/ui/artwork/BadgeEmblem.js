import { memo } from 'react';

import artwork from '../../../assets/artwork.json';
import { useTheme } from '../theme';
import Artwork from './Artwork';

const LOCKED_OPACITY = 0.35;

/** `family` is a file in assets/artwork/badges. `tier` is `bronze`, `silver` or `gold`. */
const BadgeEmblem = ({ family, tier = 'gold', size, isLocked }) => (
  <Artwork
    svg={artwork.badges[family]}
    color={useTheme().colors[isLocked ? 'silverTier' : `${tier}Tier`]}
    style={{ width: size, height: size, opacity: isLocked ? LOCKED_OPACITY : 1 }}
  />
);

export default memo(BadgeEmblem);
