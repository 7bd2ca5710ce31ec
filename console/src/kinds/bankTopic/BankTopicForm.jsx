import ExercisesInput from '../../exercises/ExercisesInput';
import ChoiceInput from '../../inputs/ChoiceInput';
import { createId } from '../../inputs/createId';
import InputRow from '../../inputs/InputRow';
import ListInput from '../../inputs/ListInput';
import NumberInput from '../../inputs/NumberInput';
import TextInput from '../../inputs/TextInput';
import TitleInputs from '../../inputs/TitleInputs';
import Section from '../../ui/Section';

const BankTopicForm = () => (
  <>
    <Section title="Topic">
      <TitleInputs />
      <InputRow>
        <NumberInput source="order" label="Position in the list" />
        <ChoiceInput source="area" label="Area" />
        <TextInput source="grammarTopicId" label="Grammar topic id" hint="Optional" />
      </InputRow>
    </Section>
    <Section title="Revision notes">
      <ListInput
        source="notes"
        noun="note"
        createEntry={() => ({ id: createId('note') })}
        summarize={({ titleEn }) => titleEn}
      >
        {(source) => (
          <>
            <InputRow>
              <TextInput source={`${source}.titleEn`} label="Heading in English" />
              <TextInput source={`${source}.titleBn`} label="Heading in Bangla" />
            </InputRow>
            <TextInput
              source={`${source}.bodyBn`}
              label="Note in Bangla"
              hint="Markdown"
              multiline
              minRows={4}
            />
          </>
        )}
      </ListInput>
    </Section>
    <Section title="Questions">
      <ExercisesInput source="exercises" />
    </Section>
  </>
);

export default BankTopicForm;
