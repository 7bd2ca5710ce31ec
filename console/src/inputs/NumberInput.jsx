import TextInput from './TextInput';

const parseInteger = (text) => (text === '' ? null : Math.trunc(Number(text)));

const NumberInput = (props) => <TextInput type="number" parse={parseInteger} {...props} />;

export default NumberInput;
