import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useLocale } from '../../src/i18n/useLocale';
import { selectDueMistakes } from '../../src/mistakes/mistakesSlice';
import AppText from '../../src/ui/AppText';
import Column from '../../src/ui/Column';
import Icon from '../../src/ui/Icon';
import IconTile from '../../src/ui/IconTile';
import RaisedPressable from '../../src/ui/RaisedPressable';
import Row from '../../src/ui/Row';
import Tag from '../../src/ui/Tag';
import { DESTINATIONS } from '../navigation/destinations';

const TILE_ROWS = [
  ['dictionary', 'writing', 'listening'],
  ['twisters', 'mistakes', 'teacher'],
];
const WIDE_TILES = ['grammar', 'exams'];

const FeatureGrid = () => {
  const { t, formatNumber } = useLocale();
  const navigation = useNavigation();
  const dueCount = useSelector((state) => selectDueMistakes(state).length);
  const openFeature = (name) => navigation.navigate(...DESTINATIONS[name].route);

  const renderTile = (name) => {
    const hasDueCount = name === 'mistakes' && dueCount > 0;
    return (
      <RaisedPressable
        key={name}
        aria-label={
          hasDueCount ? t('home.dueMistakes', { count: dueCount }) : t(`features.${name}`)
        }
        style={styles.tile}
        onPress={() => openFeature(name)}
      >
        <IconTile icon={DESTINATIONS[name].icon} color={DESTINATIONS[name].color} />
        <AppText variant="captionBold" isCentered maxFontSizeMultiplier={1.3}>
          {t(`features.${name}`)}
        </AppText>
        {hasDueCount && (
          <View style={styles.count}>
            <Tag label={formatNumber(dueCount)} fill="highlight" color="onHighlight" />
          </View>
        )}
      </RaisedPressable>
    );
  };

  return (
    <Column gap={10}>
      {TILE_ROWS.map((names) => (
        <Row key={names[0]} gap={10} style={styles.row}>
          {names.map(renderTile)}
        </Row>
      ))}
      <Row gap={10} style={styles.row}>
        {WIDE_TILES.map((name) => (
          <RaisedPressable key={name} style={styles.wideTile} onPress={() => openFeature(name)}>
            <Icon name={DESTINATIONS[name].icon} color="primary" />
            <AppText variant="captionBold">{t(`features.${name}`)}</AppText>
          </RaisedPressable>
        ))}
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 4,
    paddingTop: 12,
    paddingBottom: 6,
    paddingHorizontal: 2,
  },
  count: { position: 'absolute', top: 4, right: 10 },
  wideTile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 8,
    paddingHorizontal: 10,
  },
});

export default FeatureGrid;
