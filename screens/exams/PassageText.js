import AppText from '../../src/ui/AppText';
import Column from '../../src/ui/Column';
import TappableWords from '../../src/ui/TappableWords';

/** A text by paragraph. With `isTappable`, each word opens its meaning. */
const PassageText = ({ text, isTappable }) => (
  <Column gap={8}>
    {text.split(/\n{2,}/).map((paragraph, index) => (
      <AppText key={index}>{isTappable ? <TappableWords text={paragraph} /> : paragraph}</AppText>
    ))}
  </Column>
);

export default PassageText;
