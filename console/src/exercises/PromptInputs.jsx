import InputRow from '../inputs/InputRow';
import TextInput from '../inputs/TextInput';

const PromptInputs = ({ source, englishHint }) => (
  <InputRow>
    <TextInput
      source={`${source}.promptEn`}
      label="Prompt in English"
      hint={englishHint}
      multiline
    />
    <TextInput source={`${source}.promptBn`} label="Prompt in Bangla" multiline />
  </InputRow>
);

export default PromptInputs;
