import ExplanationInputs from '../ExplanationInputs';
import OptionAnswers from '../OptionAnswers';
import OptionInputs from '../OptionInputs';
import PromptInputs from '../PromptInputs';

const Fields = ({ source }) => (
  <>
    <PromptInputs source={source} englishHint="The sentence that the learner hears" />
    <OptionInputs source={source} />
    <ExplanationInputs source={source} />
  </>
);

export default {
  label: 'Listen and choose',
  Fields,
  Answers: OptionAnswers,
  blankFields: { isStrict: false },
};
