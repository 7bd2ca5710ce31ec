import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useChunk } from '../../src/content/contentQueries';
import { useLocale } from '../../src/i18n/useLocale';
import { countDoneRounds, ROUNDS } from '../../src/speaking/rolePlay';
import { buildRolePlayChunkId, ROLE_PLAY_INDEX_CHUNK_ID } from '../../src/speaking/speakingChunks';
import { buildRolePlayProgressKey, selectDoneIds } from '../../src/speaking/speakingSlices';
import AppText from '../../src/ui/AppText';
import CastAvatar from '../../src/ui/artwork/CastAvatar';
import Column from '../../src/ui/Column';
import ContentGate from '../../src/ui/ContentGate';
import Header from '../../src/ui/Header';
import ItemList from '../../src/ui/ItemList';
import ProgressRing from '../../src/ui/ProgressRing';
import Icon from '../../src/ui/Icon';
import RaisedPressable from '../../src/ui/RaisedPressable';
import Row from '../../src/ui/Row';
import Screen from '../../src/ui/Screen';

const RolePlayRow = ({ summary, onOpen }) => {
  const { t, getLocalisedField } = useLocale();
  const chunkId = buildRolePlayChunkId(summary.id);
  const doneCount = useSelector((state) =>
    countDoneRounds(selectDoneIds(state, buildRolePlayProgressKey(chunkId))),
  );
  const isDone = doneCount === ROUNDS.length;
  return (
    <RaisedPressable onPress={() => onOpen(chunkId)} style={styles.row}>
      <Row gap={0}>
        <CastAvatar name={summary.casts[0]} size={44} />
        <Column style={styles.overlapping}>
          <CastAvatar name={summary.casts[1]} size={44} />
        </Column>
      </Row>
      <Column isFilling>
        <AppText variant="label">{getLocalisedField(summary, 'title')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t(doneCount > 0 ? 'rolePlay.unitProgress' : 'rolePlay.unit', {
            unitId: summary.unitId,
            doneCount,
          })}
        </AppText>
      </Column>
      <ProgressRing progress={doneCount / ROUNDS.length} size={36} thickness={4}>
        <Icon
          name={isDone ? 'checkmark' : 'play'}
          size={16}
          color={isDone ? 'success' : 'primary'}
        />
      </ProgressRing>
    </RaisedPressable>
  );
};

const RolePlaysScreen = ({ navigation }) => {
  const { t } = useLocale();
  const handleOpen = (chunkId) => navigation.navigate('RolePlay', { chunkId });
  return (
    <Screen isScrollable={false} header={<Header title={t('rolePlay.title')} />}>
      <ContentGate query={useChunk(ROLE_PLAY_INDEX_CHUNK_ID)}>
        {(summaries) => (
          <ItemList
            data={summaries}
            renderItem={({ item }) => <RolePlayRow summary={item} onOpen={handleOpen} />}
          />
        )}
      </ContentGate>
    </Screen>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10 },
  overlapping: { marginLeft: -10 },
});

export default RolePlaysScreen;
