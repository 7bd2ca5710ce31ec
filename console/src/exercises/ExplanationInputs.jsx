import MediaInput from '../inputs/MediaInput';
import TextInput from '../inputs/TextInput';

const ExplanationInputs = ({ source }) => (
  <>
    <TextInput source={`${source}.explanationBn`} label="Explanation in Bangla" multiline />
    <MediaInput source={`${source}.audioUrl`} type="audio" hint="Optional." />
  </>
);

export default ExplanationInputs;
