import { Add, DeleteOutlined } from '@mui/icons-material';
import { Button, IconButton, Stack, TextField } from '@mui/material';
import { zip } from 'lodash-es';
import { useController } from 'react-hook-form';

import ProblemText from '../inputs/ProblemText';

/** A match exercise keeps its left sides in `options` and their counterparts in `answer`. */
const PairsInput = ({ source }) => {
  const { field: optionsField } = useController({ name: `${source}.options` });
  const { field: answerField } = useController({ name: `${source}.answer` });
  const pairs = zip(optionsField.value, answerField.value);

  const setPairs = (nextPairs) => {
    optionsField.onChange(nextPairs.map(([option = '']) => option));
    answerField.onChange(nextPairs.map(([, counterpart = '']) => counterpart));
  };

  return (
    <>
      {pairs.map((pair, index) => (
        <Stack key={index} direction="row" alignItems="center" gap={1.5}>
          {['Left', 'Right'].map((side, sideIndex) => (
            <TextField
              key={side}
              label={`${side} ${index + 1}`}
              value={pair[sideIndex] ?? ''}
              onChange={({ target }) =>
                setPairs(pairs.with(index, pair.with(sideIndex, target.value)))
              }
            />
          ))}
          <IconButton
            aria-label={`Remove pair ${index + 1}`}
            onClick={() => setPairs(pairs.toSpliced(index, 1))}
          >
            <DeleteOutlined fontSize="small" />
          </IconButton>
        </Stack>
      ))}
      <ProblemText source={`${source}.options`} />
      <ProblemText source={`${source}.answer`} />
      <Button
        startIcon={<Add />}
        onClick={() => setPairs([...pairs, []])}
        sx={{ alignSelf: 'flex-start' }}
      >
        Add pair
      </Button>
    </>
  );
};

export default PairsInput;
