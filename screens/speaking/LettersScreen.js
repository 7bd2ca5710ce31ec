import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useChunk } from '../../src/content/contentQueries';
import { useLocale } from '../../src/i18n/useLocale';
import { LETTER_INDEX_CHUNK_ID } from '../../src/speaking/speakingChunks';
import { selectDoneLetterLessonIds } from '../../src/speaking/speakingSlices';
import AppText from '../../src/ui/AppText';
import { getRowTint } from '../../src/ui/colors';
import ContentGate from '../../src/ui/ContentGate';
import Header from '../../src/ui/Header';
import Icon from '../../src/ui/Icon';
import MascotBubble from '../../src/ui/MascotBubble';
import RaisedPressable from '../../src/ui/RaisedPressable';
import Row from '../../src/ui/Row';
import Screen from '../../src/ui/Screen';
import { splitIntoGroups } from '../../utils/arrays';

const MAX_LARGE_TEXT_LENGTH = 5;

const formatSample = (text) => (text.length === 1 ? `${text}${text.toLowerCase()}` : text);

const LettersScreen = ({ navigation }) => {
  const { t, getLocalisedField } = useLocale();
  const doneIds = useSelector(selectDoneLetterLessonIds);

  const renderTile = (lesson, index) => (
    <RaisedPressable
      key={lesson.id}
      tone={getRowTint(index)}
      onPress={() => navigation.navigate('LetterLesson', { lessonId: lesson.id })}
      style={styles.tile}
    >
      <Row isSpread>
        <AppText variant="caption" color="textOnTint">
          {t(doneIds.includes(lesson.id) ? 'letters.doneLesson' : 'letters.lesson', {
            number: index + 1,
          })}
        </AppText>
        {doneIds.includes(lesson.id) && <Icon name="checkmark-circle" size={20} color="success" />}
      </Row>
      <AppText
        variant={lesson.firstText.length > MAX_LARGE_TEXT_LENGTH ? 'headword' : 'display'}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.sample}
      >
        {formatSample(lesson.firstText)}
      </AppText>
      <AppText variant="captionBold">{getLocalisedField(lesson, 'title')}</AppText>
    </RaisedPressable>
  );

  const renderLessons = (lessons) => (
    <>
      <MascotBubble pose="wave">
        <AppText>{t('letters.introduction')}</AppText>
      </MascotBubble>
      {splitIntoGroups(lessons.map(renderTile), 2).map((tiles) => (
        <Row key={tiles[0].key} gap={10} style={styles.row}>
          {tiles}
        </Row>
      ))}
    </>
  );

  return (
    <Screen gap={10} header={<Header title={t('letters.title')} />}>
      <ContentGate query={useChunk(LETTER_INDEX_CHUNK_ID)}>{renderLessons}</ContentGate>
    </Screen>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: { flex: 1, justifyContent: 'flex-start', padding: 12 },
  sample: { lineHeight: 42 },
});

export default LettersScreen;
