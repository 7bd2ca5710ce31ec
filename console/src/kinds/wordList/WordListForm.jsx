import ChoiceInput from '../../inputs/ChoiceInput';
import InputRow from '../../inputs/InputRow';
import LinesInput from '../../inputs/LinesInput';
import NumberInput from '../../inputs/NumberInput';
import Section from '../../ui/Section';

const WordListForm = () => (
  <Section title="Word list">
    <InputRow>
      <ChoiceInput source="list" label="List" formatChoice={(list) => list.toUpperCase()} />
      <NumberInput source="part" label="Part" hint="Learners download one part at a time" />
    </InputRow>
    <LinesInput
      source="wordIds"
      label="Dictionary entries, most useful first"
      hint="One on each line, such as book:noun. Learners get only the published ones."
      minRows={10}
    />
  </Section>
);

export default WordListForm;
