import { memo } from 'react';

import artwork from '../../../assets/artwork.json';
import Artwork from './Artwork';

export const CAST_NAMES = Object.keys(artwork.cast);
export const CAST_ASPECT_RATIO = 120 / 140;

/**
 * A person from the waist up, standing on the bottom edge of its box. `expression` is `neutral`,
 * `happy` or `sad`. Without `height`, `style` sizes the box.
 */
const CastFigure = ({ name, expression = 'neutral', height, style }) => (
  <Artwork
    svg={artwork.cast[name][expression]}
    preserveAspectRatio="xMidYMax meet"
    style={[height && { height, width: height * CAST_ASPECT_RATIO }, style]}
  />
);

export default memo(CastFigure);
