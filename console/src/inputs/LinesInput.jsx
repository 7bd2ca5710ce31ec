import { identity, isEqual } from 'lodash-es';
import { useState } from 'react';

import TextInput from './TextInput';

const splitLines = (text) =>
  text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);

/**
 * Edits a list, one entry on each line. Empty lines stay in the input and out of the list. An entry
 * is a text, unless `formatLine` and `parseLine` convert it.
 */
const LinesInput = ({ formatLine = identity, parseLine = identity, ...props }) => {
  const [typedText, setTypedText] = useState('');

  const parseLines = (text) => splitLines(text).map(parseLine);

  const formatLines = (entries) =>
    isEqual(entries ?? [], parseLines(typedText))
      ? typedText
      : (entries ?? []).map(formatLine).join('\n');

  const parseText = (text) => {
    setTypedText(text);
    return parseLines(text);
  };

  return <TextInput multiline minRows={2} format={formatLines} parse={parseText} {...props} />;
};

export default LinesInput;
