import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useChunk } from '../../src/content/contentQueries';
import { OUTLINE_CHUNK_ID } from '../../src/course/courseChunks';
import { selectCurrentUnitId } from '../../src/course/courseSelectors';
import ContentGate from '../../src/ui/ContentGate';
import Header from '../../src/ui/Header';
import Screen from '../../src/ui/Screen';
import UnitMap from './UnitMap';

const UnitMapScreen = () => {
  const { t } = useTranslation();
  const query = useChunk(OUTLINE_CHUNK_ID);
  const currentUnitId = useSelector(selectCurrentUnitId);

  // The key reopens the map at the current unit when that changes.
  if (query.data?.length > 0)
    return <UnitMap key={currentUnitId} units={query.data} currentUnitId={currentUnitId} />;

  return (
    <Screen isTab header={<Header isTab title={t('tabs.Learn')} />}>
      <ContentGate query={query} />
    </Screen>
  );
};

export default UnitMapScreen;
