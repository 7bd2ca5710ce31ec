import { isGapQuestion } from '../../../src/papers/paperParts';
import ChoicesInput from './ChoicesInput';
import ColumnsInput from './ColumnsInput';
import FlowChartInput from './FlowChartInput';
import GapsInput from './GapsInput';
import PunctuationInput from './PunctuationInput';
import RearrangeInput from './RearrangeInput';
import SentencesInput from './SentencesInput';
import TableInput from './TableInput';
import WritingInput from './WritingInput';

const INPUTS = {
  choices: ChoicesInput,
  table: TableInput,
  sentences: SentencesInput,
  columns: ColumnsInput,
  rearrange: RearrangeInput,
  punctuation: PunctuationInput,
  'flow-chart': FlowChartInput,
  'short-answers': SentencesInput,
  writing: WritingInput,
};

/** Takes {paper, question, isPractice, footer}, inside a SittingContext. Only practice explains words on a tap. */
const QuestionInput = (props) => {
  const { question } = props;
  const Input = isGapQuestion(question) ? GapsInput : INPUTS[question.type];
  return <Input key={question.id} {...props} />;
};

export default QuestionInput;
