import AppText from '../ui/AppText';

/**
 * A sound in Bangla script, with each stressed syllable, between `**`, in bold. `stressProps` are the
 * AppText props of those syllables.
 */
const PronunciationText = ({ text = '', stressProps, ...props }) => (
  <AppText color="textSecondary" {...props}>
    {/* Splitting on the marks puts the stressed syllables at the odd indexes. */}
    {text.split('**').map((part, index) =>
      index % 2 === 0 ? (
        part
      ) : (
        <AppText key={index} variant="label" {...stressProps}>
          {part}
        </AppText>
      ),
    )}
  </AppText>
);

export default PronunciationText;
