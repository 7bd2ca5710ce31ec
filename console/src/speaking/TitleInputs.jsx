import InputRow from '../inputs/InputRow';
import TextInput from '../inputs/TextInput';

const TitleInputs = () => (
  <InputRow>
    <TextInput source="titleEn" label="Title in English" />
    <TextInput source="titleBn" label="Title in Bangla" />
  </InputRow>
);

export default TitleInputs;
