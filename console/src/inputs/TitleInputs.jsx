import InputRow from './InputRow';
import TextInput from './TextInput';

const TitleInputs = () => (
  <InputRow>
    <TextInput source="titleEn" label="Title in English" />
    <TextInput source="titleBn" label="Title in Bangla" />
  </InputRow>
);

export default TitleInputs;
