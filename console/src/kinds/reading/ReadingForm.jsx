import ExercisesInput from '../../exercises/ExercisesInput';
import ChoiceInput from '../../inputs/ChoiceInput';
import InputRow from '../../inputs/InputRow';
import NumberInput from '../../inputs/NumberInput';
import TextInput from '../../inputs/TextInput';
import TitleInputs from '../../inputs/TitleInputs';
import Section from '../../ui/Section';

const ReadingForm = () => (
  <>
    <Section title="Text">
      <TitleInputs />
      <InputRow>
        <NumberInput source="unitId" label="Unit" hint="It sets the level" />
        <ChoiceInput source="genre" label="Genre" />
      </InputRow>
      <TextInput
        source="bodyEn"
        label="Text in English"
        hint="A blank line starts a new paragraph"
        multiline
        minRows={8}
      />
      <TextInput
        source="bodyBn"
        label="Translation in Bangla"
        hint="The same paragraphs and lines as the English"
        multiline
        minRows={8}
      />
    </Section>
    <Section title="Questions">
      <ExercisesInput source="exercises" />
    </Section>
  </>
);

export default ReadingForm;
