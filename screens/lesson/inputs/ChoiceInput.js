import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { parseUnitId } from '../../../src/course/courseChunks';
import { EMPTY_GAP_OPTION } from '../../../src/exercises/types/fill';
import { useWordPictures } from '../../../src/pictures/useWordPictures';
import { useSpeakOption } from '../../../src/player/useSpeakOption';
import AppText from '../../../src/ui/AppText';
import Column from '../../../src/ui/Column';
import Picture from '../../../src/ui/Picture';
import RaisedPressable, { TONES } from '../../../src/ui/RaisedPressable';
import Row from '../../../src/ui/Row';
import { useIsCompact } from '../../../src/ui/useIsCompact';
import { splitIntoGroups } from '../../../utils/arrays';

const MAX_GRID_OPTION_LENGTH = 12;

const ChoiceInput = ({ exercise, response, answer, onChange }) => {
  const { t } = useTranslation();
  const speakOption = useSpeakOption();
  const isCompact = useIsCompact();
  const { type, options, emojis, chunkId } = exercise;
  const wordPictures = useWordPictures(emojis && parseUnitId(chunkId));
  const pictures = options.map((option) => wordPictures.get(option));
  // Two words can share a picture, and then the exercise's own emojis tell them apart.
  const hasPictures = pictures.every(Boolean) && new Set(pictures).size === options.length;
  const isGrid =
    options.length === 4 &&
    (Boolean(emojis) || options.every(({ length }) => length <= MAX_GRID_OPTION_LENGTH));

  const getTone = (option) => {
    if (!answer) return option === response ? 'selected' : 'plain';
    if (exercise.answer.includes(option)) return 'correct';
    return option === response ? 'wrong' : 'plain';
  };

  const handlePress = (option) => {
    onChange(option);
    // Speaking the transcripts would replace listening with comparing.
    if (type !== 'listen') speakOption(option);
  };

  const renderOption = (option) => (
    <RaisedPressable
      key={option}
      role="radio"
      aria-checked={option === response}
      disabled={Boolean(answer)}
      tone={getTone(option)}
      style={[styles.option, isCompact && styles.compactOption]}
      onPress={() => handlePress(option)}
    >
      {hasPictures && <Picture picture={pictures[options.indexOf(option)]} size={72} />}
      {emojis && !hasPictures && (
        <AppText variant="emoji" aria-hidden>
          {emojis[options.indexOf(option)]}
        </AppText>
      )}
      <AppText
        variant={emojis ? 'headword' : 'prompt'}
        color={TONES[getTone(option)].content}
        isCentered
      >
        {option === EMPTY_GAP_OPTION ? t('player.noWord') : option}
      </AppText>
    </RaisedPressable>
  );

  return (
    <Column role="radiogroup" gap={isCompact ? 6 : 10}>
      {splitIntoGroups(options, isGrid ? 2 : 1).map((row) => (
        <Row key={row[0]} gap={10} style={styles.row}>
          {row.map(renderOption)}
        </Row>
      ))}
    </Column>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  option: { flex: 1, minHeight: 58, alignItems: 'center', gap: 6, padding: 10 },
  compactOption: { minHeight: 48, gap: 0, paddingVertical: 4 },
});

export default ChoiceInput;
