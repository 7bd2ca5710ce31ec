import { useWatch } from 'react-hook-form';

import CheckboxesInput from '../inputs/CheckboxesInput';
import InputRow from '../inputs/InputRow';
import LinesInput from '../inputs/LinesInput';
import TypedAnswerInputs from './TypedAnswerInputs';

/** With `canBeTyped`, an exercise without options takes typed answers instead. */
const OptionInputs = ({ source, canBeTyped = false }) => {
  const { options = [], emojis = [] } = useWatch({ name: source }) ?? {};
  const isTyped = canBeTyped && options.length === 0;
  return (
    <>
      <InputRow>
        <LinesInput
          source={`${source}.options`}
          label="Options"
          hint={
            canBeTyped
              ? 'One on each line. Leave empty to have the learner type.'
              : 'One on each line'
          }
        />
        {(!isTyped || emojis.length > 0) && (
          <LinesInput
            source={`${source}.emojis`}
            label="Emoji"
            hint="Optional: one for each option"
          />
        )}
      </InputRow>
      {isTyped ? (
        <TypedAnswerInputs source={source} />
      ) : (
        <CheckboxesInput source={`${source}.answer`} label="Correct options" choices={options} />
      )}
    </>
  );
};

export default OptionInputs;
