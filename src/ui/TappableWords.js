import { useNavigation } from '@react-navigation/native';
import { Text } from 'react-native';

import { ENGLISH_WORD_PATTERN, getWordInContext } from '../../utils/englishWords';
import { FONTS } from './typography';

/**
 * Text for use inside AppText, in which each English word opens its meaning. `boldWords` are
 * lower-case. `isOwnText` marks the learner's own text, whose words need consent to leave the phone.
 */
const TappableWords = ({ text, boldWords = [], isOwnText }) => {
  const navigation = useNavigation();
  // Splitting on a captured pattern puts the matches at the odd indexes.
  const parts = text.split(ENGLISH_WORD_PATTERN);

  const openMeaning = (index) =>
    navigation.navigate('WordMeaning', { ...getWordInContext(parts, index), isOwnText });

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
