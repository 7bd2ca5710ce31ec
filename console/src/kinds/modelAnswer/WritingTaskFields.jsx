import { Typography } from '@mui/material';

import ChoiceInput from '../../inputs/ChoiceInput';
import InputRow from '../../inputs/InputRow';
import ListInput from '../../inputs/ListInput';
import NumberInput from '../../inputs/NumberInput';
import TextInput from '../../inputs/TextInput';

const parseDecimal = (text) => (text === '' ? null : Number(text));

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

const ChartFields = ({ source }) => (
  <>
    <InputRow>
      <ChoiceInput source={`${source}.chartType`} label="Chart type" />
      <TextInput source={`${source}.title`} label="Chart title" />
      <TextInput source={`${source}.unit`} label="Unit" hint="Such as % or thousands" />
    </InputRow>
    <ListInput source={`${source}.points`} noun="point" summarize={({ label }) => label}>
      {(pointSource) => (
        <InputRow>
          <TextInput source={`${pointSource}.label`} label="Label" />
          <NumberInput source={`${pointSource}.value`} label="Value" parse={parseDecimal} />
        </InputRow>
      )}
    </ListInput>
  </>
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
