import AnswerOption from '../../previews/AnswerOption';
import PairsInput from '../PairsInput';
import PromptInputs from '../PromptInputs';

const Fields = ({ source }) => (
  <>
    <PromptInputs source={source} />
    <PairsInput source={source} />
  </>
);

const Answers = ({ exercise: { options, answer } }) =>
  options.map((option, index) => (
    <AnswerOption key={index}>
      <span>{option}</span>
      <span>{answer?.[index]}</span>
    </AnswerOption>
  ));

export default {
  label: 'Match pairs',
  Fields,
  Answers,
  blankFields: { emojis: [], isStrict: false, explanationBn: '', audioUrl: null },
};
