import { useWatch } from 'react-hook-form';

import CheckboxesInput from '../inputs/CheckboxesInput';
import ChoiceInput from '../inputs/ChoiceInput';
import InputRow from '../inputs/InputRow';
import LinesInput from '../inputs/LinesInput';
import MediaInput from '../inputs/MediaInput';
import SwitchInput from '../inputs/SwitchInput';
import TextInput from '../inputs/TextInput';
import { EXERCISE_TYPE_LABELS } from './choices';
import PairsInput from './PairsInput';

const PROMPT_HINTS = {
  fill: 'Mark the gap with ___',
  listen: 'The sentence that the learner hears',
};

const OPTION_HINTS = {
  mcq: 'One on each line',
  listen: 'One on each line',
  fill: 'One on each line. Leave empty to have the learner type.',
  translate: 'One word on each line. Leave empty to have the learner type.',
};

const ExerciseFields = ({ source }) => {
  const { type, options = [] } = useWatch({ name: source }) ?? {};
  const isWritten = type === 'translate' || (type === 'fill' && options.length === 0);

  return (
    <>
      <ChoiceInput source={`${source}.type`} label="Type" choices={EXERCISE_TYPE_LABELS} />
      <InputRow>
        <TextInput
          source={`${source}.promptEn`}
          label="Prompt in English"
          hint={PROMPT_HINTS[type]}
          multiline
        />
        <TextInput source={`${source}.promptBn`} label="Prompt in Bangla" multiline />
      </InputRow>
      {type === 'match' ? (
        <PairsInput source={source} />
      ) : (
        <>
          <InputRow>
            <LinesInput
              source={`${source}.options`}
              label={type === 'translate' ? 'Tiles' : 'Options'}
              hint={OPTION_HINTS[type]}
            />
            {isWritten ? (
              <LinesInput
                source={`${source}.answer`}
                label="Accepted answers"
                hint="One on each line, the best first"
              />
            ) : (
              <LinesInput
                source={`${source}.emojis`}
                label="Emoji"
                hint="Optional: one for each option"
              />
            )}
          </InputRow>
          {isWritten ? (
            <SwitchInput
              source={`${source}.isStrict`}
              label="Capitals and punctuation must match"
            />
          ) : (
            <CheckboxesInput
              source={`${source}.answer`}
              label="Correct options"
              choices={options}
            />
          )}
          <TextInput source={`${source}.explanationBn`} label="Explanation in Bangla" multiline />
          <MediaInput source={`${source}.audioUrl`} type="audio" hint="Optional." />
        </>
      )}
    </>
  );
};

export default ExerciseFields;
