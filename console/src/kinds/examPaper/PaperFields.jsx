import ChartFields from '../../inputs/ChartFields';
import ChoiceInput from '../../inputs/ChoiceInput';
import LinesInput from '../../inputs/LinesInput';
import NumberInput from '../../inputs/NumberInput';
import SwitchInput from '../../inputs/SwitchInput';
import TextInput from '../../inputs/TextInput';

const CELL_PROPS = {
  formatLine: (cells) => cells.join(' | '),
  parseLine: (line) => line.split('|').map((cell) => cell.trim()),
};

/** Each field's input and its props. */
const FIELD_INPUTS = {
  textEn: [
    TextInput,
    {
      label: 'Text',
      hint: '{a} marks the first item, {b} the second',
      multiline: true,
      minRows: 3,
    },
  ],
  wordBox: [LinesInput, { label: 'Word box', hint: 'Optional. One word on each line' }],
  isOpen: [
    SwitchInput,
    { label: 'Other answers may be right: the learner judges an unlisted one' },
  ],
  headings: [LinesInput, { label: 'Headings', hint: 'One on each line' }],
  rows: [
    LinesInput,
    {
      label: 'Rows',
      hint: 'One on each line, with | between cells. {a} is the first empty cell',
      ...CELL_PROPS,
    },
  ],
  columns: [
    LinesInput,
    { label: 'Columns', hint: 'One on each line, with | between its parts', ...CELL_PROPS },
  ],
  orders: [LinesInput, { label: 'Accepted orders', hint: 'One on each line, such as c a e b d' }],
  answerCount: [NumberInput, { label: 'Items to answer', hint: 'Empty for all of them' }],
  category: [ChoiceInput, { label: 'Category' }],
  form: [TextInput, { label: 'Form', hint: 'Optional, such as email or summary' }],
  targetWordCount: [NumberInput, { label: 'Target length in words' }],
  chart: [ChartFields, {}],
  promptEn: [TextInput, { label: 'Prompt', multiline: true }],
  hintEn: [TextInput, { label: 'Hint', hint: 'Optional. A root word or a direction' }],
  options: [LinesInput, { label: 'Options', hint: 'One on each line' }],
  answers: [
    LinesInput,
    { label: 'Accepted answers', hint: 'One on each line, the model answer first' },
  ],
  explanationBn: [TextInput, { label: 'Explanation in Bangla', multiline: true }],
  modelEn: [TextInput, { label: 'Model answer', multiline: true }],
  keyPoints: [LinesInput, { label: 'Key points', hint: 'One on each line' }],
  grammarTopicId: [
    TextInput,
    { label: 'Grammar topic id', hint: 'Optional, such as prepositions' },
  ],
};

/** The inputs of the fields `names` of the question or item at `source`. */
const PaperFields = ({ source, names }) =>
  names.map((name) => {
    const [Input, props] = FIELD_INPUTS[name];
    return <Input key={name} source={`${source}.${name}`} {...props} />;
  });

export default PaperFields;
