import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLocale } from '../../src/i18n/useLocale';
import CastFigure from '../../src/ui/artwork/CastFigure';
import Scene from '../../src/ui/artwork/Scene';
import Row from '../../src/ui/Row';
import Tag from '../../src/ui/Tag';
import { getRoleName } from '../../src/speaking/rolePlay';

const HEIGHT_FRACTION = 0.22;

/** The cast on its scene, with the learner's role on the right. `activeSpeaker` is the one who is talking. */
const RolePlayStage = ({ scene, roles, ownSpeaker, activeSpeaker }) => {
  const { t, language } = useLocale();
  const height = useWindowDimensions().height * HEIGHT_FRACTION;
  const isOwn = ({ speaker }) => speaker === ownSpeaker;
  return (
    <Row gap={0} style={[styles.stage, { height }]}>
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
  stage: { borderRadius: 18, overflow: 'hidden', alignItems: 'flex-end' },
  person: { flex: 1, height: '86%', alignItems: 'center' },
  figure: { width: '100%', height: '100%' },
  name: { position: 'absolute', bottom: 6 },
});

export default RolePlayStage;
