import { useNavigation } from '@react-navigation/native';
import { Text } from 'react-native';

import { FONTS } from './typography';

const ENGLISH_WORD_PATTERN = /([A-Za-z]+(?:['’-][A-Za-z]+)*)/;

/** Text for use inside AppText, in which each English word opens its meaning. `boldWords` are lower-case. */
const TappableWords = ({ text, boldWords = [] }) => {
  const navigation = useNavigation();
  // Splitting on a captured pattern puts the matches at the odd indexes.
  return text.split(ENGLISH_WORD_PATTERN).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text
        key={index}
        style={boldWords.includes(part.toLowerCase()) && { fontFamily: FONTS.bold }}
        onPress={() => navigation.navigate('WordMeaning', { text: part })}
      >
        {part}
      </Text>
    ),
  );
};

export default TappableWords;
