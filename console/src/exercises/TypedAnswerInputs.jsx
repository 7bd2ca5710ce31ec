import LinesInput from '../inputs/LinesInput';
import SwitchInput from '../inputs/SwitchInput';

const TypedAnswerInputs = ({ source }) => (
  <>
    <LinesInput
      source={`${source}.answer`}
      label="Accepted answers"
      hint="One on each line, the best first"
    />
    <SwitchInput source={`${source}.isStrict`} label="Capitals and punctuation must match" />
  </>
);

export default TypedAnswerInputs;
