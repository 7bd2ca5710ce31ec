import ChoiceInput from '../../inputs/ChoiceInput';
import InputRow from '../../inputs/InputRow';
import LinesInput from '../../inputs/LinesInput';
import TextInput from '../../inputs/TextInput';
import Section from '../../ui/Section';
import { DIFFICULTY_LABELS } from '../../inputs/choices';

const TongueTwisterForm = () => (
  <Section title="Tongue twister">
    <LinesInput
      source="lines"
      label="Lines"
      hint="The learner sees one line at a time"
      minRows={4}
    />
    <InputRow>
      <TextInput source="sound" label="Sound practised" hint="For example, s and sh" />
      <ChoiceInput source="level" label="Level" choices={DIFFICULTY_LABELS} parse={Number} />
    </InputRow>
    <TextInput source="tipBn" label="Tip in Bangla" multiline minRows={2} />
  </Section>
);

export default TongueTwisterForm;
