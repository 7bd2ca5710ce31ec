import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLocale } from '../../src/i18n/useLocale';
import CastFigure from '../../src/ui/artwork/CastFigure';
import Scene from '../../src/ui/artwork/Scene';
import Row from '../../src/ui/Row';
import Tag from '../../src/ui/Tag';
import { getRoleName } from '../../src/speaking/rolePlay';

const MIN_HEIGHT_FRACTION = 0.2;
const MAX_HEIGHT_FRACTION = 0.3;

/** The cast on its scene, with the learner's role on the right. `activeSpeaker` is the one who is talking. */
const RolePlayStage = ({ scene, roles, ownSpeaker, activeSpeaker }) => {
  const { t, language } = useLocale();
  const { height } = useWindowDimensions();
  const heightStyle = {
    minHeight: height * MIN_HEIGHT_FRACTION,
    maxHeight: height * MAX_HEIGHT_FRACTION,
  };
  const isOwn = ({ speaker }) => speaker === ownSpeaker;
  return (
    <Row gap={0} style={[styles.stage, heightStyle]}>
      <Scene sectionNumber={scene} />
      {[...roles.filter((role) => !isOwn(role)), ...roles.filter(isOwn)].map((role) => (
        <View key={role.speaker} style={styles.person}>
          <CastFigure
            name={role.cast}
            expression={role.speaker === activeSpeaker ? 'happy' : 'neutral'}
            style={styles.figure}
          />
          <View style={styles.name}>
            {isOwn(role) ? (
              <Tag label={t('sayIt.you')} fill="highlight" color="onHighlight" />
            ) : (
              <Tag label={getRoleName(role, language)} fill="surface" color="text" />
            )}
          </View>
        </View>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  stage: { flexGrow: 1, borderRadius: 18, overflow: 'hidden', alignItems: 'stretch' },
  person: { flex: 1, alignItems: 'center' },
  figure: { position: 'absolute', top: 20, bottom: 0, left: 4, right: 4 },
  name: { position: 'absolute', bottom: 6 },
});

export default RolePlayStage;
