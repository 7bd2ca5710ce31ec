import CheckboxesInput from '../inputs/CheckboxesInput';

const EXAM_LABELS = { ssc: 'SSC', hsc: 'HSC', job: 'Job exams' };

const ExamsInput = () => (
  <CheckboxesInput
    source="exams"
    label="Exams"
    choices={Object.keys(EXAM_LABELS)}
    formatChoice={(exam) => EXAM_LABELS[exam]}
  />
);

export default ExamsInput;
