import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectDueMistakes } from '../../src/mistakes/mistakesSlice';
import Column from '../../src/ui/Column';
import Row from '../../src/ui/Row';
import SectionTitle from '../../src/ui/SectionTitle';
import TintedTile from '../../src/ui/TintedTile';
import { splitIntoGroups } from '../../utils/arrays';
import { buildDestinationRoute, DESTINATIONS } from '../navigation/destinations';
import FeatureTile from './FeatureTile';

// Two in a row. One with a `castName` shows that person in place of its picture.
const LARGE_TILES = [
  { name: 'speak', castName: 'worker' },
  { name: 'exams', castName: 'schoolgirl' },
  { name: 'grammar' },
  { name: 'review' },
  { name: 'reading' },
  { name: 'ownText' },
];
const SMALL_TILE_NAMES = ['dictionary', 'writing', 'listening', 'twisters', 'mistakes', 'teacher'];

const renderRows = (tiles, columnCount) =>
  splitIntoGroups(tiles, columnCount).map((rowTiles) => (
    <Row key={rowTiles[0].key} gap={10} style={styles.row}>
      {rowTiles}
    </Row>
  ));

const FeatureGrid = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dueMistakeCount = useSelector((state) => selectDueMistakes(state).length);
  const openFeature = (name) => navigation.navigate(...buildDestinationRoute(name));

  const largeTiles = LARGE_TILES.map(({ name, castName }) => (
    <TintedTile
      key={name}
      aria-label={t(`features.${name}`)}
      title={t(`features.${name}`)}
      subtitle={t(`home.featureHints.${name}`)}
      tint={DESTINATIONS[name].tint}
      picture={DESTINATIONS[name].picture}
      castName={castName}
      onPress={() => openFeature(name)}
    />
  ));
  const smallTiles = SMALL_TILE_NAMES.map((name) => (
    <FeatureTile
      key={name}
      name={name}
      dueCount={name === 'mistakes' ? dueMistakeCount : 0}
      onPress={() => openFeature(name)}
    />
  ));

  return (
    <Column gap={10}>
      <SectionTitle title={t('home.morePractice')} />
      {renderRows(largeTiles, 2)}
      {renderRows(smallTiles, 3)}
    </Column>
  );
};

const styles = StyleSheet.create({ row: { alignItems: 'stretch' } });

export default FeatureGrid;
