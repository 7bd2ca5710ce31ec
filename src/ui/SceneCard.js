import { StyleSheet, View } from 'react-native';

import Scene, { SCENE_ASPECT_RATIO } from './artwork/Scene';
import Card from './Card';
import Column from './Column';

/** A screen's headline card: a section's scene with `overlay` on it, above `children` on navy. */
const SceneCard = ({ sectionNumber, aspectRatio = SCENE_ASPECT_RATIO, overlay, children }) => (
  <Card color="banner" style={styles.card}>
    <View style={{ aspectRatio }}>
      <Scene sectionNumber={sectionNumber} />
      {overlay}
    </View>
    <Column gap={10} style={styles.content}>
      {children}
    </Column>
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, borderWidth: 0, borderRadius: 22, overflow: 'hidden' },
  content: { padding: 14, paddingTop: 12 },
});

export default SceneCard;
