import TextInput from '../inputs/TextInput';

const PronunciationInput = (props) => (
  <TextInput label="Sound in Bangla" hint="One Bangla word for each English word" {...props} />
);

export default PronunciationInput;
