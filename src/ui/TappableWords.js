import { useNavigation } from '@react-navigation/native';
import { Text } from 'react-native';

import { ENGLISH_WORD_PATTERN } from '../../utils/englishWords';
import { FONTS } from './typography';

// Seven words on each side, with their separators, cover the longest phrase that a tap looks for.
const CONTEXT_PART_COUNT = 14;

/** Text for use inside AppText, in which each English word opens its meaning. `boldWords` are lower-case. */
const TappableWords = ({ text, boldWords = [] }) => {
  const navigation = useNavigation();
  // Splitting on a captured pattern puts the matches at the odd indexes.
  const parts = text.split(ENGLISH_WORD_PATTERN);

  const openMeaning = (index) =>
    navigation.navigate('WordMeaning', {
      text: parts[index],
      before: parts.slice(Math.max(0, index - CONTEXT_PART_COUNT), index).join(''),
      after: parts.slice(index + 1, index + 1 + CONTEXT_PART_COUNT).join(''),
    });

  return parts.map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text
        key={index}
        style={boldWords.includes(part.toLowerCase()) && { fontFamily: FONTS.bold }}
        onPress={() => openMeaning(index)}
      >
        {part}
      </Text>
    ),
  );
};

export default TappableWords;
