import ChoiceInput from '../../inputs/ChoiceInput';
import { createId } from '../../inputs/createId';
import InputRow from '../../inputs/InputRow';
import ListInput from '../../inputs/ListInput';
import NumberInput from '../../inputs/NumberInput';
import TextInput from '../../inputs/TextInput';
import Section from '../../ui/Section';
import QuestionsInput from './QuestionsInput';

const ExamPaperForm = ({ wasPublished }) => (
  <>
    <Section title="Paper">
      <InputRow>
        <ChoiceInput
          source="pattern"
          label="Pattern"
          disabled={wasPublished}
          hint={wasPublished && 'Fixed once published'}
        />
        <NumberInput source="number" label="Paper number" />
      </InputRow>
    </Section>
    <Section title="Passages">
      <ListInput
        source="passages"
        noun="passage"
        createEntry={() => ({ id: createId('passage') })}
        summarize={({ titleEn }) => titleEn}
      >
        {(source) => (
          <>
            <TextInput source={`${source}.titleEn`} label="Title" />
            <TextInput source={`${source}.textEn`} label="Passage text" multiline minRows={6} />
          </>
        )}
      </ListInput>
    </Section>
    <Section title="Questions">
      <QuestionsInput source="questions" noun="question" />
    </Section>
    <Section title="Practice questions, outside the 100 marks">
      <QuestionsInput source="practiceQuestions" noun="practice question" />
    </Section>
  </>
);

export default ExamPaperForm;
