import { Add } from '@mui/icons-material';
import { Button, Stack } from '@mui/material';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';

import { useLinkedField } from './linkedField';
import ListEntry from './ListEntry';
import { isWithinField } from './problems';
import ProblemText from './ProblemText';
import { useIsUploading } from './uploads';

/**
 * Edits a list of objects. With `summarize`, one entry is open at a time, which keeps a unit's
 * hundred exercises fast. `children` receives an entry's path. During an upload the entries stay
 * as they are, so that the file reaches its own entry.
 */
const ListInput = ({ source, noun, createEntry, summarize, maxCount = Infinity, children }) => {
  const { fields, append, remove, swap } = useFieldArray({ name: source, keyName: 'key' });
  const isUploading = useIsUploading();
  const linkedField = useLinkedField();
  const [openIndex, setOpenIndex] = useState(() =>
    fields.findIndex((_, index) => isWithinField(linkedField, `${source}.${index}`)),
  );

  const handleAdd = () => {
    append(createEntry?.() ?? {}, { shouldFocus: false });
    setOpenIndex(fields.length);
  };

  const handleMove = (index, targetIndex) => {
    swap(index, targetIndex);
    setOpenIndex(-1);
  };

  const handleRemove = (index) => {
    remove(index);
    setOpenIndex(-1);
  };

  return (
    <Stack gap={1}>
      {fields.map(({ key }, index) => (
        <ListEntry
          key={`${key}-${index}`}
          source={`${source}.${index}`}
          name={`${noun} ${index + 1}`}
          summarize={summarize}
          isOpen={!summarize || index === openIndex}
          isLocked={isUploading}
          onToggle={() => setOpenIndex(index === openIndex ? -1 : index)}
          onMoveUp={index > 0 ? () => handleMove(index, index - 1) : null}
          onMoveDown={index < fields.length - 1 ? () => handleMove(index, index + 1) : null}
          onRemove={() => handleRemove(index)}
        >
          {children(`${source}.${index}`)}
        </ListEntry>
      ))}
      <ProblemText source={source} />
      {fields.length < maxCount && (
        <Button
          startIcon={<Add />}
          disabled={isUploading}
          onClick={handleAdd}
          sx={{ alignSelf: 'flex-start' }}
        >
          Add {noun}
        </Button>
      )}
    </Stack>
  );
};

export default ListInput;
