import { Typography } from '@mui/material';

import ChartFields from '../../inputs/ChartFields';
import InputRow from '../../inputs/InputRow';
import ListInput from '../../inputs/ListInput';
import NumberInput from '../../inputs/NumberInput';
import TextInput from '../../inputs/TextInput';

const HintsInput = ({ source, noun }) => (
  <ListInput source={source} noun={noun} summarize={({ textEn }) => textEn}>
    {(hintSource) => (
      <InputRow>
        <TextInput source={`${hintSource}.textEn`} label="English" />
        <TextInput source={`${hintSource}.meaningBn`} label="Meaning in Bangla" />
      </InputRow>
    )}
  </ListInput>
);

const WritingTaskFields = ({ source, hasChart }) => (
  <>
    <TextInput source={`${source}.promptEn`} label="Task in English" multiline minRows={2} />
    <TextInput source={`${source}.promptBn`} label="Task in Bangla" multiline minRows={2} />
    <TextInput
      source={`${source}.sourceEn`}
      label="Given text"
      hint="A story’s opening, a passage or a poem"
      multiline
      minRows={2}
    />
    {hasChart && <ChartFields source={`${source}.chart`} />}
    <NumberInput source={`${source}.targetWordCount`} label="Target length in words" />
    <Typography variant="h3">Guiding questions</Typography>
    <HintsInput source={`${source}.questions`} noun="question" />
    <Typography variant="h3">Useful phrases</Typography>
    <HintsInput source={`${source}.phrases`} noun="phrase" />
  </>
);

export default WritingTaskFields;
