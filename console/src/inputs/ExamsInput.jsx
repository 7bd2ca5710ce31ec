import CheckboxesInput from './CheckboxesInput';
import { useServerChoices } from './choices';

const formatExam = (exam) => (exam === 'job' ? 'Job exams' : exam.toUpperCase());

const ExamsInput = () => (
  <CheckboxesInput
    source="exams"
    label="Exams"
    choices={useServerChoices('exams')}
    formatChoice={formatExam}
  />
);

export default ExamsInput;
