import ChoiceInput from './ChoiceInput';
import InputRow from './InputRow';
import ListInput from './ListInput';
import NumberInput from './NumberInput';
import TextInput from './TextInput';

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
          <NumberInput source={`${pointSource}.value`} label="Value" isDecimal />
        </InputRow>
      )}
    </ListInput>
  </>
);

export default ChartFields;
