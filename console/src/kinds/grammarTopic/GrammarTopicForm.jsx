import InputRow from '../../inputs/InputRow';
import LinesInput from '../../inputs/LinesInput';
import NumberInput from '../../inputs/NumberInput';
import TextInput from '../../inputs/TextInput';
import Section from '../../ui/Section';
import ExamsInput from '../../inputs/ExamsInput';
import ExercisesInput from '../../exercises/ExercisesInput';

const GrammarTopicForm = () => (
  <>
    <Section title="Topic">
      <InputRow>
        <TextInput source="titleEn" label="Title in English" />
        <TextInput source="titleBn" label="Title in Bangla" />
      </InputRow>
      <InputRow>
        <NumberInput source="order" label="Position in the list" />
        <ExamsInput />
      </InputRow>
      <TextInput
        source="explanationBn"
        label="Explanation in Bangla"
        hint="Markdown"
        multiline
        minRows={6}
        maxRows={12}
      />
      <InputRow>
        <TextInput
          source="summaryEn"
          label="Summary in English"
          hint="The teacher answers with this"
          multiline
          minRows={4}
        />
        <LinesInput
          source="keywords"
          label="Keywords"
          hint="One on each line. The teacher finds the topic by these."
          minRows={4}
          maxRows={8}
        />
      </InputRow>
    </Section>
    <Section title="Exercises">
      <ExercisesInput source="exercises" />
    </Section>
  </>
);

export default GrammarTopicForm;
