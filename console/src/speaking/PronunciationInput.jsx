import { Button } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useNotify } from 'react-admin';
import { useController, useWatch } from 'react-hook-form';

import { removeStress } from '../../../src/dictionary/respellInBangla';
import { fetchJson } from '../api/client';
import TextInput from '../inputs/TextInput';
import { suggestPronunciation } from './suggestPronunciation';

const lookUpWords = (spelling) => fetchJson('/words', { spelling });

/**
 * While it is blank or `isOutdated`, the field offers the dictionary's sounds for the text in
 * `englishSource`. `onValueChange` receives what is typed or suggested, with its stress marks.
 */
const PronunciationInput = ({ source, englishSource, isOutdated, onValueChange, ...props }) => {
  const notify = useNotify();
  const { field } = useController({ name: source });
  const textEn = useWatch({ name: englishSource });
  const changeText = (text) => {
    field.onChange(removeStress(text));
    onValueChange?.(text);
  };
  const suggestion = useMutation({
    mutationFn: () => suggestPronunciation(textEn, lookUpWords),
    onSuccess: changeText,
    onError: (error) => notify(error.message, { type: 'error' }),
  });
  const suggestButton = (!field.value || isOutdated) && Boolean(textEn?.trim()) && (
    <Button
      loading={suggestion.isPending}
      sx={{ flexShrink: 0 }}
      onClick={() => suggestion.mutate()}
    >
      Suggest
    </Button>
  );
  return (
    <TextInput
      source={source}
      label="Sound in Bangla"
      hint="One Bangla word for each English word"
      onChange={({ target }) => changeText(target.value)}
      disabled={suggestion.isPending}
      slotProps={{ input: { endAdornment: suggestButton } }}
      {...props}
    />
  );
};

export default PronunciationInput;
