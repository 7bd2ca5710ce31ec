import ExplanationInputs from '../ExplanationInputs';
import OptionAnswers from '../OptionAnswers';
import OptionInputs from '../OptionInputs';
import PromptInputs from '../PromptInputs';

const Fields = ({ source }) => (
  <>
    <PromptInputs source={source} englishHint="Mark the gap with ___" />
    <OptionInputs source={source} canBeTyped />
    <ExplanationInputs source={source} />
  </>
);

export default { label: 'Fill the gap', Fields, Answers: OptionAnswers, blankFields: {} };
