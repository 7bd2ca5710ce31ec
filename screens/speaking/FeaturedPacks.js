import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../src/i18n/useLocale';
import { usePackProgress } from '../../src/speaking/usePackProgress';
import AppText from '../../src/ui/AppText';
import { getRowTint } from '../../src/ui/colors';
import Column from '../../src/ui/Column';
import PictureTile from '../../src/ui/PictureTile';
import RaisedPressable from '../../src/ui/RaisedPressable';
import Row from '../../src/ui/Row';
import { splitIntoGroups } from '../../utils/arrays';
import PackBanner from './PackBanner';

const TILE_COUNT = 4;

const getRank = ({ fraction }) => {
  if (fraction === 1) return 2;
  return fraction > 0 ? 0 : 1;
};

/** Returns one pack of each group in turn, so that the tiles show the phrasebook's range. */
const interleaveGroups = (packs) => {
  const getIndexInGroup = (pack) => packs.filter(({ group }) => group === pack.group).indexOf(pack);
  return [...packs].sort((first, second) => getIndexInGroup(first) - getIndexInGroup(second));
};

/** The pack to continue, and a few others. Started packs come first and finished ones last. */
const FeaturedPacks = ({ summaries }) => {
  const { t, getLocalisedField } = useLocale();
  const navigation = useNavigation();
  const getProgress = usePackProgress();
  const [firstPack, ...otherPacks] = [...summaries].sort(
    (first, second) => getRank(getProgress(first)) - getRank(getProgress(second)),
  );
  const openPack = ({ id }) => navigation.navigate('Pack', { packId: id });

  const tiles = interleaveGroups(otherPacks)
    .slice(0, TILE_COUNT)
    .map((pack, index) => (
      <RaisedPressable key={pack.id} onPress={() => openPack(pack)} style={styles.tile}>
        <PictureTile picture={pack.svg} tint={getRowTint(index + 1)} size={40} />
        <Column isFilling>
          <AppText variant="captionBold">{getLocalisedField(pack, 'title')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {getProgress(pack).label}
          </AppText>
        </Column>
      </RaisedPressable>
    ));

  return (
    <>
      <PackBanner
        title={getLocalisedField(firstPack, 'title')}
        scene={firstPack.scene}
        casts={firstPack.casts}
        progress={getProgress(firstPack)}
        actionLabel={t('phrasebook.openPack', { title: getLocalisedField(firstPack, 'title') })}
        onPress={() => openPack(firstPack)}
      />
      {splitIntoGroups(tiles, 2).map((rowTiles) => (
        <Row key={rowTiles[0].key} gap={10} isWrapping style={styles.row}>
          {rowTiles}
        </Row>
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, padding: 8 },
});

export default FeaturedPacks;
