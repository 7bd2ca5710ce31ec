import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import CastAvatar from './artwork/CastAvatar';
import CastFigure from './artwork/CastFigure';
import Scene from './artwork/Scene';
import SpeechBubble from './SpeechBubble';
import { useTheme } from './theme';

const MIN_SCENE_HEIGHT = 128;

/**
 * A cast member who says `children` in front of a section's scene. It takes its parent's spare
 * height, and collapses to an avatar when that is too little or `isCollapsed` is set. With
 * `isBubbleWide`, an avatar stands on the scene, so that enlarged words are not broken.
 */
const SpeakerStage = ({
  speaker,
  expression,
  sectionNumber = 1,
  isCollapsed,
  isBubbleWide,
  style,
  children,
}) => {
  const { colors } = useTheme();
  // The collapsed bubble is wider and so never taller, which keeps this from oscillating.
  const [isTooShort, setIsTooShort] = useState(false);
  const hasScene = !isCollapsed && !isTooShort;
  const hasFigure = hasScene && !isBubbleWide;
  return (
    <View
      onLayout={({ nativeEvent }) => setIsTooShort(nativeEvent.layout.height < MIN_SCENE_HEIGHT)}
      style={[
        styles.stage,
        !isCollapsed && styles.growing,
        hasScene && [styles.sceneStage, { backgroundColor: colors.background }],
        hasScene && isBubbleWide && styles.wideStage,
        style,
      ]}
    >
      {hasScene && <Scene sectionNumber={sectionNumber} style={styles.scene} />}
      {hasFigure ? (
        <View style={styles.figureColumn}>
          <CastFigure name={speaker} expression={expression} style={styles.figure} />
        </View>
      ) : (
        <CastAvatar name={speaker} expression={expression} size={56} />
      )}
      <SpeechBubble style={hasFigure ? styles.sceneBubble : styles.collapsedBubble}>
        {children}
      </SpeechBubble>
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { flexDirection: 'row', alignItems: 'center' },
  growing: { flexGrow: 1 },
  sceneStage: { borderRadius: 20, overflow: 'hidden' },
  wideStage: { padding: 8 },
  scene: { position: 'absolute', inset: 0, opacity: 0.55 },
  figureColumn: { width: '44%', alignSelf: 'stretch' },
  figure: { position: 'absolute', top: 10, bottom: 0, left: 2, right: -6 },
  sceneBubble: { marginVertical: 12, marginLeft: 6, marginRight: 10 },
  collapsedBubble: { flex: 1, marginLeft: 14 },
});

export default SpeakerStage;
