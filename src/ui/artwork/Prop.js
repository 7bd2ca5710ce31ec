import { memo } from 'react';

import artwork from '../../../assets/artwork.json';
import Artwork from './Artwork';

/** An object from Bangladesh, such as `rickshaw`; `name` is a file in assets/artwork/props. */
const Prop = ({ name, size }) => (
  <Artwork svg={artwork.props[name]} style={{ width: size, height: size }} />
);

export default memo(Prop);
