import { Stack } from '@mui/material';

import LinesInput from '../../inputs/LinesInput';
import Tag from '../../ui/Tag';
import ExplanationInputs from '../ExplanationInputs';
import OptionAnswers from '../OptionAnswers';
import PromptInputs from '../PromptInputs';
import TypedAnswerInputs from '../TypedAnswerInputs';

const Fields = ({ source }) => (
  <>
    <PromptInputs source={source} />
    <LinesInput
      source={`${source}.options`}
      label="Tiles"
      hint="One word on each line. Leave empty to have the learner type."
    />
    <TypedAnswerInputs source={source} />
    <ExplanationInputs source={source} />
  </>
);

const Answers = ({ exercise: { options, answer } }) => (
  <>
    <Stack direction="row" flexWrap="wrap" gap={0.75}>
      {options.map((tile, index) => (
        <Tag key={index} label={tile} />
      ))}
    </Stack>
    <OptionAnswers exercise={{ answer }} />
  </>
);

export default { label: 'Translate', Fields, Answers, blankFields: { emojis: [] } };
