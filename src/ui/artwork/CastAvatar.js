import { memo } from 'react';
import { StyleSheet } from 'react-native';

import artwork from '../../../assets/artwork.json';
import { useTheme } from '../theme';
import Artwork from './Artwork';

const HEAD_VIEW_BOX = '8 2 104 104';

const DISC_COLORS = {
  doctor: 'tealPastel',
  grandfather: 'greenPastel',
  manager: 'yellowPastel',
  'office-worker': 'rosePastel',
  officer: 'violetPastel',
  schoolboy: 'orangePastel',
  schoolgirl: 'violetPastel',
  shopkeeper: 'greenPastel',
  student: 'highlight',
  teacher: 'yellowPastel',
  worker: 'bluePastel',
};

/** A cast member's face on a disc. */
const CastAvatar = ({ name, expression = 'neutral', size = 48 }) => (
  <Artwork
    svg={artwork.cast[name][expression]}
    viewBox={HEAD_VIEW_BOX}
    style={[
      styles.disc,
      { width: size, height: size, backgroundColor: useTheme().colors[DISC_COLORS[name]] },
    ]}
  />
);

const styles = StyleSheet.create({ disc: { borderRadius: 999, overflow: 'hidden' } });

export default memo(CastAvatar);
