import ChoiceInput from '../../inputs/ChoiceInput';
import InputRow from '../../inputs/InputRow';
import MediaInput from '../../inputs/MediaInput';
import ProblemText from '../../inputs/ProblemText';
import TextInput from '../../inputs/TextInput';
import Section from '../../ui/Section';
import { DIFFICULTY_LABELS } from '../../inputs/choices';

const TRANSCRIPT_LABELS = {
  0: 'Transcript 1',
  1: 'Transcript 2',
  2: 'Transcript 3',
  3: 'Transcript 4',
};

const ListeningItemForm = () => (
  <>
    <Section title="Recording">
      <MediaInput source="audioUrl" type="audio" />
      <InputRow>
        <ChoiceInput source="contrast" label="Sound contrast" />
        <ChoiceInput source="level" label="Level" choices={DIFFICULTY_LABELS} parse={Number} />
      </InputRow>
    </Section>
    <Section title="Transcripts">
      {Object.entries(TRANSCRIPT_LABELS).map(([index, label]) => (
        <TextInput key={index} source={`options.${index}`} label={label} />
      ))}
      <ProblemText source="options" />
      <ChoiceInput
        source="answerIndex"
        label="The recording says"
        choices={TRANSCRIPT_LABELS}
        parse={Number}
      />
      <TextInput source="meaningBn" label="Meaning in Bangla" />
      <TextInput source="explanationBn" label="Explanation in Bangla" multiline minRows={2} />
    </Section>
  </>
);

export default ListeningItemForm;
