import { memo } from 'react';

import artwork from '../../assets/artwork.json';
import bundledPictures from '../../assets/pictures.json';
import Artwork from './artwork/Artwork';

const getSvg = (picture) => {
  if (picture.startsWith('<svg')) return picture;
  if (picture in bundledPictures) return bundledPictures[picture];
  if (picture in artwork.props) return artwork.props[picture];
  throw new Error(`picture=${picture} is not bundled; run "npm run pictures:add -- ${picture}"`);
};

/** `picture` is a name in assets/pictures.json or assets/artwork/props, or SVG markup that came with content. */
const Picture = ({ picture, size = 24 }) => (
  <Artwork svg={getSvg(picture)} style={{ width: size, height: size }} />
);

export default memo(Picture);
