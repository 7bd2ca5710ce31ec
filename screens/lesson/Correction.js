import { StyleSheet } from 'react-native';

import { describeFeedback } from '../../src/exercises/exerciseTypes';
import AppText from '../../src/ui/AppText';

/** The right answer, with what the response lacked underlined, and the explanation. */
const Correction = ({ exercise, answer, variant = 'heading' }) => (
  <>
    {describeFeedback(exercise, answer).corrections.map((words, lineIndex) => (
      <AppText key={lineIndex} variant={variant}>
        {words.flatMap(({ word, isDifferent }, index) => [
          index > 0 && ' ',
          isDifferent ? (
            <AppText key={index} variant={variant} style={styles.underline}>
              {word}
            </AppText>
          ) : (
            word
          ),
        ])}
      </AppText>
    ))}
    {Boolean(exercise.explanationBn) && !answer.note && <AppText>{exercise.explanationBn}</AppText>}
  </>
);

const styles = StyleSheet.create({ underline: { textDecorationLine: 'underline' } });

export default Correction;
