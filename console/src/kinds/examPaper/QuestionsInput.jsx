import { mapValues } from 'lodash-es';
import { useWatch } from 'react-hook-form';

import ChoiceInput from '../../inputs/ChoiceInput';
import { createId } from '../../inputs/createId';
import InputRow from '../../inputs/InputRow';
import ListInput from '../../inputs/ListInput';
import SlotFields, { summarizeSlot } from '../../inputs/SlotFields';
import TextInput from '../../inputs/TextInput';
import PaperFields from './PaperFields';
import { QUESTION_TYPES } from './questionTypes';

const TYPE_LABELS = mapValues(QUESTION_TYPES, 'label');

const createQuestion = () => ({ id: createId('question'), type: 'gaps', items: [] });

// The server gives an item its id, which ends in its letter, when the paper is saved.
const summarizeItem = ({ id, promptEn, answers, modelEn }) =>
  [id && `(${id.at(-1)})`, promptEn || answers?.join(', ') || modelEn].filter(Boolean).join(' ');

const QuestionFields = ({ source }) => {
  const [type, skill, passages] = useWatch({
    name: [`${source}.type`, `${source}.skill`, 'passages'],
  });
  const { fields, itemFields } = QUESTION_TYPES[type];
  const passageChoices = Object.fromEntries([
    ['', 'None'],
    ...passages.map(({ id, titleEn }) => [id, titleEn]),
  ]);
  const fieldNames = fields.filter((name) => name !== 'chart' || skill === 'graph');
  return (
    <>
      <SlotFields source={source} />
      <InputRow>
        <ChoiceInput source={`${source}.type`} label="Input" choices={TYPE_LABELS} />
        <ChoiceInput source={`${source}.passageId`} label="Passage" choices={passageChoices} />
      </InputRow>
      <TextInput source={`${source}.instructionEn`} label="Instruction" multiline />
      <PaperFields source={source} names={[...fieldNames, 'grammarTopicId']} />
      <ListInput source={`${source}.items`} noun="item" summarize={summarizeItem}>
        {(itemSource) => <PaperFields source={itemSource} names={itemFields} />}
      </ListInput>
    </>
  );
};

const QuestionsInput = ({ source, noun }) => (
  <ListInput source={source} noun={noun} createEntry={createQuestion} summarize={summarizeSlot}>
    {(questionSource) => <QuestionFields source={questionSource} />}
  </ListInput>
);

export default QuestionsInput;
