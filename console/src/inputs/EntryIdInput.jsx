import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { fetchJson } from '../api/client';
import TextInput from './TextInput';

const LOOKUP_DELAY_MS = 400;

const describeEntry = async (wordId) => {
  const [headword] = wordId.split(':');
  const entries = await fetchJson('/words', { spelling: headword });
  const entry = entries.find(({ id }) => id === wordId);
  if (entry) return { isKnown: true, text: `Means ${entry.meaningBn}` };
  const suggestion = entries.length > 0 ? `. Try ${entries.map(({ id }) => id).join(' or ')}` : '';
  return { isKnown: false, text: `No published entry has this id${suggestion}` };
};

/** The id of a dictionary entry. Publishing checks only its form, so the field says what it names. */
const EntryIdInput = ({ source, hint }) => {
  const typedId = useWatch({ name: source })?.trim() ?? '';
  const [wordId, setWordId] = useState(typedId);

  useEffect(() => {
    const timer = setTimeout(setWordId, LOOKUP_DELAY_MS, typedId);
    return () => clearTimeout(timer);
  }, [typedId]);

  const { data: description } = useQuery({
    queryKey: ['entryDescription', wordId],
    queryFn: () => describeEntry(wordId),
    enabled: wordId !== '',
  });
  const isUnknown = description?.isKnown === false;
  return (
    <TextInput
      source={source}
      label="Dictionary entry"
      placeholder="book:noun"
      hint={isUnknown ? description.text : [description?.text, hint].filter(Boolean).join('. ')}
      {...(isUnknown && { error: true })}
    />
  );
};

export default EntryIdInput;
