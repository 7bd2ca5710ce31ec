import { useWatch } from 'react-hook-form';

import ChoiceInput from '../../inputs/ChoiceInput';
import InputRow from '../../inputs/InputRow';
import ListInput from '../../inputs/ListInput';
import NumberInput from '../../inputs/NumberInput';
import SlotFields, { summarizeSlot } from '../../inputs/SlotFields';
import TextInput from '../../inputs/TextInput';
import TitleInputs from '../../inputs/TitleInputs';
import Section from '../../ui/Section';

const ExamPatternForm = () => {
  const isJobExam = useWatch({ name: 'exam' }) === 'job';
  return (
    <>
      <Section title="Exam">
        <TitleInputs />
        <InputRow>
          <ChoiceInput source="exam" label="Exam" />
          <NumberInput source="order" label="Position in the list" />
          <NumberInput source="year" label="Year" hint="0 if it is unconfirmed" />
          <NumberInput source="durationSeconds" label="Time in seconds" />
        </InputRow>
        <TextInput
          source="noteBn"
          label="Note in Bangla"
          hint="Say which year or circular this follows"
          multiline
        />
      </Section>
      <Section title="Questions">
        {isJobExam ? (
          <InputRow>
            <NumberInput source="questionCount" label="Questions" />
            <NumberInput source="literatureCount" label="Of those, on literature" />
            <NumberInput
              source="wrongAnswerPenalty"
              label="Marks lost for a wrong answer"
              isDecimal
            />
          </InputRow>
        ) : (
          <>
            <NumberInput source="passMark" label="Pass mark" />
            <ListInput source="slots" noun="question" summarize={summarizeSlot}>
              {(source) => <SlotFields source={source} />}
            </ListInput>
          </>
        )}
      </Section>
    </>
  );
};

export default ExamPatternForm;
