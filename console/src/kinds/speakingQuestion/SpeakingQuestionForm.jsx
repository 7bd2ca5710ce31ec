import ChoiceInput from '../../inputs/ChoiceInput';
import InputRow from '../../inputs/InputRow';
import ListInput from '../../inputs/ListInput';
import NumberInput from '../../inputs/NumberInput';
import TextInput from '../../inputs/TextInput';
import ClipsSection from '../../speaking/ClipsSection';
import Section from '../../ui/Section';

const SpeakingQuestionForm = () => (
  <>
    <Section title="Question">
      <TextInput source="questionEn" label="Question in English" />
      <TextInput source="questionBn" label="Question in Bangla" />
      <InputRow>
        <ChoiceInput source="group" label="Group" />
        <NumberInput source="order" label="Position in the list" />
        <NumberInput source="durationSeconds" label="Seconds to answer" />
      </InputRow>
    </Section>
    <Section title="Points to cover">
      <ListInput source="points" noun="point" maxCount={5}>
        {(path) => (
          <InputRow>
            <TextInput source={`${path}.textBn`} label="Point in Bangla" />
            <TextInput source={`${path}.starterEn`} label="First words in English" />
          </InputRow>
        )}
      </ListInput>
    </Section>
    <Section title="Sample answer">
      <TextInput source="sampleEn" label="Answer in English" multiline minRows={3} />
      <TextInput source="sampleBn" label="Answer in Bangla" multiline minRows={3} />
    </Section>
    <ClipsSection />
  </>
);

export default SpeakingQuestionForm;
