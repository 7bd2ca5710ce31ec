import ChoiceInput from '../../inputs/ChoiceInput';
import InputRow from '../../inputs/InputRow';
import ListInput from '../../inputs/ListInput';
import NumberInput from '../../inputs/NumberInput';
import TextInput from '../../inputs/TextInput';
import { formatCount } from '../../ui/format';
import Section from '../../ui/Section';
import { createId } from '../../inputs/createId';
import ExercisesInput from '../../exercises/ExercisesInput';
import LessonFields from './LessonFields';

const createLesson = () => ({
  id: createId('lesson'),
  kind: 'vocabulary',
  newWords: [],
  exercises: [],
});

const summarizeLesson = ({ titleEn, exercises }) =>
  [titleEn, formatCount(exercises.length, 'exercise')].filter(Boolean).join(' · ');

const UnitForm = ({ wasPublished }) => (
  <>
    <Section title="Unit">
      <InputRow>
        <NumberInput source="id" label="Unit number" disabled={wasPublished} />
        <ChoiceInput source="cefr" label="Level" />
      </InputRow>
      <InputRow>
        <TextInput source="titleEn" label="Title in English" />
        <TextInput source="titleBn" label="Title in Bangla" />
      </InputRow>
      <TextInput
        source="explanationBn"
        label="Explanation in Bangla"
        hint="Markdown"
        multiline
        minRows={6}
        maxRows={12}
      />
    </Section>
    <Section title="Lessons">
      <ListInput
        source="lessons"
        noun="lesson"
        createEntry={createLesson}
        summarize={summarizeLesson}
      >
        {(source) => <LessonFields source={source} />}
      </ListInput>
    </Section>
    <Section title="Unit test">
      <ExercisesInput source="testExercises" />
    </Section>
  </>
);

export default UnitForm;
