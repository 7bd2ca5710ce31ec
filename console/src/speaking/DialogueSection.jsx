import { Typography } from '@mui/material';

import ChoiceInput from '../inputs/ChoiceInput';
import InputRow from '../inputs/InputRow';
import ListInput from '../inputs/ListInput';
import TextInput from '../inputs/TextInput';
import Section from '../ui/Section';
import StressedPronunciationInput from './StressedPronunciationInput';

const DialogueSection = () => (
  <Section title="Dialogue">
    <TextInput source="dialogue.situationBn" label="Situation in Bangla" multiline />
    <Typography variant="h3">Roles</Typography>
    <ListInput source="dialogue.roles" noun="role" maxCount={3}>
      {(path) => (
        <InputRow>
          <TextInput source={`${path}.speaker`} label="Name in English" />
          <TextInput source={`${path}.nameBn`} label="Name in Bangla" />
          <ChoiceInput source={`${path}.cast`} label="Drawn as" />
        </InputRow>
      )}
    </ListInput>
    <Typography variant="h3">Lines</Typography>
    <ListInput source="dialogue.lines" noun="line" summarize={({ textEn }) => textEn}>
      {(path) => (
        <>
          <TextInput source={`${path}.speaker`} label="Speaker" hint="A role’s name in English" />
          <TextInput source={`${path}.textEn`} label="Line in English" />
          <TextInput source={`${path}.textBn`} label="Line in Bangla" />
          <StressedPronunciationInput path={path} />
          <TextInput
            source={`${path}.cueBn`}
            label="Cue in Bangla"
            hint="What the speaker wants, without translating the line"
          />
        </>
      )}
    </ListInput>
  </Section>
);

export default DialogueSection;
