import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectResults } from '../../src/progress/progressSelectors';
import ItemList from '../../src/ui/ItemList';
import { useTheme } from '../../src/ui/theme';
import { buildMapRows, findInitialRowIndex } from './mapRows';
import SectionBanner from './SectionBanner';
import SectionGate from './SectionGate';
import UnitRow from './UnitRow';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 100 };

const getItemType = ({ type }) => type;

const renderItem = ({ item }) =>
  item.type === 'gate' ? (
    <SectionGate sectionNumber={item.sectionNumber} isLocked={item.status === 'locked'} />
  ) : (
    <UnitRow
      unit={item.unit}
      status={item.status}
      isCurrent={item.type === 'currentUnit'}
      completedLessonCount={item.completedLessonCount}
      nextLessonOrder={item.nextLessonOrder}
    />
  );

/** The path through the units, below a pinned banner of the section that is in view. */
const UnitMap = ({ units, currentUnitId }) => {
  const { colors } = useTheme();
  const results = useSelector(selectResults);
  const rows = useMemo(
    () => buildMapRows(units, results, currentUnitId),
    [units, results, currentUnitId],
  );
  const initialRowIndex = findInitialRowIndex(rows);
  const [sectionNumber, setSectionNumber] = useState(rows[initialRowIndex].sectionNumber);

  const handleViewableItemsChanged = useCallback(({ viewableItems: [firstItem] }) => {
    if (firstItem) setSectionNumber(firstItem.item.sectionNumber);
  }, []);

  return (
    <View style={[styles.map, { backgroundColor: colors.mapGround }]}>
      <SectionBanner
        sectionNumber={sectionNumber}
        unitRows={rows.filter((row) => row.unit && row.sectionNumber === sectionNumber)}
      />
      <ItemList
        isRecycling
        data={rows}
        renderItem={renderItem}
        getItemType={getItemType}
        ItemSeparatorComponent={null}
        initialScrollIndex={initialRowIndex}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChanged}
      />
    </View>
  );
};

const styles = StyleSheet.create({ map: { flex: 1 } });

export default UnitMap;
