import { isEqual } from 'lodash-es';
import { useState } from 'react';

import TextInput from './TextInput';

const splitLines = (text) =>
  text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);

/** Edits a list of texts, one on each line. Empty lines stay in the input and out of the list. */
const LinesInput = (props) => {
  const [typedText, setTypedText] = useState('');

  const formatLines = (lines) =>
    isEqual(lines ?? [], splitLines(typedText)) ? typedText : (lines ?? []).join('\n');

  const parseText = (text) => {
    setTypedText(text);
    return splitLines(text);
  };

  return <TextInput multiline minRows={2} format={formatLines} parse={parseText} {...props} />;
};

export default LinesInput;
