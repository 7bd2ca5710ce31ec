import TextInput from './TextInput';

const parseDecimal = (text) => (text === '' ? null : Number(text));
const parseInteger = (text) => (text === '' ? null : Math.trunc(Number(text)));

const NumberInput = ({ isDecimal, ...props }) => (
  <TextInput type="number" parse={isDecimal ? parseDecimal : parseInteger} {...props} />
);

export default NumberInput;
