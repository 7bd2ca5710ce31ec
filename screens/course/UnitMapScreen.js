import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useChunk } from '../../src/content/contentQueries';
import { OUTLINE_CHUNK_ID } from '../../src/course/courseChunks';
import { getUnitStatus, UNITS_PER_SECTION } from '../../src/course/courseRules';
import { selectCurrentUnitId } from '../../src/course/courseSelectors';
import { selectResults } from '../../src/progress/progressSelectors';
import ContentGate from '../../src/ui/ContentGate';
import Header from '../../src/ui/Header';
import ItemList from '../../src/ui/ItemList';
import Screen from '../../src/ui/Screen';
import { useToast } from '../../src/ui/ToastProvider';
import { splitIntoGroups } from '../../utils/arrays';
import StatusChips from '../home/StatusChips';
import SectionBanner from './SectionBanner';
import UnitNode from './UnitNode';

const ROWS_ABOVE_CURRENT_UNIT = 2;

const buildRows = (units, results) =>
  splitIntoGroups(units, UNITS_PER_SECTION).flatMap((sectionUnits, index) => {
    const unitRows = sectionUnits.map((unit) => ({
      id: `unit-${unit.id}`,
      type: 'unit',
      unit,
      status: getUnitStatus(results, unit.id),
    }));
    const completedCount = unitRows.filter(({ status }) => status === 'completed').length;
    return [
      {
        id: `section-${index}`,
        type: 'section',
        number: index + 1,
        units: sectionUnits,
        completedCount,
      },
      ...unitRows,
    ];
  });

const findInitialRowIndex = (rows, currentUnitId) => {
  const index = Math.max(
    0,
    rows.findIndex(({ unit }) => unit?.id === currentUnitId) - ROWS_ABOVE_CURRENT_UNIT,
  );
  // Starting at a section's first unit would leave it under the section's sticky banner.
  return rows[index - 1]?.type === 'section' ? index - 1 : index;
};

const UnitMapScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const query = useChunk(OUTLINE_CHUNK_ID);
  const results = useSelector(selectResults);
  const currentUnitId = useSelector(selectCurrentUnitId);

  const handleUnitPress = ({ unit, status }) =>
    status === 'locked'
      ? showToast(t('course.lockedHint', { unit: unit.id - 1 }))
      : navigation.navigate('UnitDetail', { unitId: unit.id });

  const renderItem = ({ item }) =>
    item.type === 'section' ? (
      <SectionBanner {...item} />
    ) : (
      <UnitNode unit={item.unit} status={item.status} onPress={() => handleUnitPress(item)} />
    );

  const renderMap = (rows) => (
    // The key reopens the list at the current unit when that changes.
    <ItemList
      isRecycling
      key={currentUnitId}
      data={rows}
      renderItem={renderItem}
      getItemType={({ type }) => type}
      ItemSeparatorComponent={null}
      stickyHeaderIndices={[...rows.keys()].filter((index) => rows[index].type === 'section')}
      initialScrollIndex={findInitialRowIndex(rows, currentUnitId)}
    />
  );

  return (
    <Screen
      isTab
      isScrollable={false}
      header={
        <Header isTab title={t('tabs.Learn')}>
          <StatusChips />
        </Header>
      }
    >
      <ContentGate query={query} select={(units) => buildRows(units, results)}>
        {renderMap}
      </ContentGate>
    </Screen>
  );
};

export default UnitMapScreen;
