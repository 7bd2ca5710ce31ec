import ChoiceInput from './ChoiceInput';
import InputRow from './InputRow';
import NumberInput from './NumberInput';
import TextInput from './TextInput';

export const summarizeSlot = ({ label, skill, marks }) =>
  [label, skill, marks && `${marks} marks`].filter(Boolean).join(' · ');

/** What a board paper's question shares with its pattern. */
const SlotFields = ({ source }) => (
  <InputRow>
    <TextInput source={`${source}.label`} label="Number" hint="Such as 3 or 1A" />
    <ChoiceInput source={`${source}.skill`} label="Question type" />
    <NumberInput source={`${source}.marks`} label="Marks" />
  </InputRow>
);

export default SlotFields;
