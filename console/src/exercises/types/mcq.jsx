import ExplanationInputs from '../ExplanationInputs';
import OptionAnswers from '../OptionAnswers';
import OptionInputs from '../OptionInputs';
import PromptInputs from '../PromptInputs';

const Fields = ({ source }) => (
  <>
    <PromptInputs source={source} />
    <OptionInputs source={source} />
    <ExplanationInputs source={source} />
  </>
);

export default {
  label: 'Multiple choice',
  Fields,
  Answers: OptionAnswers,
  blankFields: { isStrict: false },
};
