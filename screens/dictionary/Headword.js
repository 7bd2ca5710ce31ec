import { useWindowDimensions } from 'react-native';

import AppText from '../../src/ui/AppText';
import { fitFontSize } from '../../src/ui/fitFontSize';
import { MAX_FONT_SCALE } from '../../src/ui/typography';

const LINE_HEIGHT_RATIO = 1.4;

/**
 * A headword that follows the phone's text size only as far as its words stay whole. `inset` is the
 * part of the screen's width that it cannot use.
 */
const Headword = ({ text, fontSize, inset, maxFontScale = MAX_FONT_SCALE, ...props }) => {
  const { width, fontScale } = useWindowDimensions();
  const fittedSize = fitFontSize(text, {
    width: width - inset,
    maxFontSize: fontSize * Math.min(fontScale, maxFontScale),
  });
  return (
    <AppText
      variant="headword"
      allowFontScaling={false}
      style={{ fontSize: fittedSize, lineHeight: fittedSize * LINE_HEIGHT_RATIO }}
      {...props}
    >
      {text}
    </AppText>
  );
};

export default Headword;
