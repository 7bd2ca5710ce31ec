import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useChunk } from '../../src/content/contentQueries';
import { useContentDownload } from '../../src/content/downloadQueries';
import { getSectionNumber } from '../../src/course/courseRules';
import { selectCurrentUnitId } from '../../src/course/courseSelectors';
import { useLocale } from '../../src/i18n/useLocale';
import { getUnitPicture } from '../../src/pictures/topicPictures';
import { selectPracticeCount } from '../../src/practice/practiceScoresSlice';
import { isReadingChunkId, READINGS_INDEX_CHUNK_ID } from '../../src/reading/readingChunks';
import {
  buildReadingSourceId,
  estimateReadingMinutes,
  findNextReading,
} from '../../src/reading/readingPlan';
import { useCanReadAloud } from '../../src/speech/useCanReadAloud';
import Button from '../../src/ui/Button';
import { getRowTint } from '../../src/ui/colors';
import Column from '../../src/ui/Column';
import ContentGate from '../../src/ui/ContentGate';
import DownloadRow from '../../src/ui/DownloadRow';
import Header from '../../src/ui/Header';
import ItemList from '../../src/ui/ItemList';
import Screen from '../../src/ui/Screen';
import SectionTitle from '../../src/ui/SectionTitle';
import PracticeRow from '../practice/PracticeRow';
import ModeControl from './ModeControl';
import ReadingBanner from './ReadingBanner';

const ReadingList = ({ summaries, initialMode, onOpen }) => {
  const { t, formatByteCount } = useLocale();
  const download = useContentDownload(isReadingChunkId);
  const canListen = useCanReadAloud({ language: 'en' });
  const [mode, setMode] = useState(initialMode);
  const nextReading = useSelector((state) =>
    findNextReading(
      summaries,
      selectCurrentUnitId(state),
      ({ id }) => selectPracticeCount(state, buildReadingSourceId(id)) > 0,
    ),
  );

  const header = (
    <Column gap={12} style={styles.header}>
      {nextReading && (
        <ReadingBanner reading={nextReading} label={t('reading.forYou')}>
          <Button
            tone="highlight"
            label={t('reading.start')}
            onPress={() => onOpen(nextReading.id, mode)}
          />
        </ReadingBanner>
      )}
      {canListen && <ModeControl mode={mode} onSelect={setMode} />}
      {download.missingCount > 0 && (
        <DownloadRow
          title={t('reading.downloadAll')}
          hint={t('reading.downloadHint', { size: formatByteCount(download.missingByteCount) })}
          download={download}
        />
      )}
    </Column>
  );

  const renderItem = ({ item: { id, unitId, genre, titleEn, titleBn, wordCount }, index }) => {
    const sectionNumber = getSectionNumber(unitId);
    const isSectionStart =
      index === 0 || getSectionNumber(summaries[index - 1].unitId) !== sectionNumber;
    const minutesText = t('reading.minutes', { minuteCount: estimateReadingMinutes(wordCount) });
    return (
      <Column gap={8}>
        {isSectionStart && <SectionTitle title={t(`course.sections.${sectionNumber}`)} />}
        <PracticeRow
          sourceId={buildReadingSourceId(id)}
          picture={getUnitPicture(unitId)}
          tint={getRowTint(index)}
          title={titleEn}
          subtitle={[titleBn, t(`reading.genres.${genre}`), minutesText].join(' · ')}
          onPress={() => onOpen(id, mode)}
        />
      </Column>
    );
  };

  return <ItemList data={summaries} ListHeaderComponent={header} renderItem={renderItem} />;
};

const ReadingsScreen = ({ navigation, route }) => {
  const { t } = useLocale();
  return (
    <Screen isScrollable={false} header={<Header title={t('features.reading')} />}>
      <ContentGate query={useChunk(READINGS_INDEX_CHUNK_ID)}>
        {(summaries) => (
          <ReadingList
            summaries={summaries}
            initialMode={route.params?.mode ?? 'read'}
            onOpen={(readingId, mode) => navigation.navigate('Reading', { readingId, mode })}
          />
        )}
      </ContentGate>
    </Screen>
  );
};

const styles = StyleSheet.create({ header: { marginBottom: 8 } });

export default ReadingsScreen;
