import InputRow from '../../inputs/InputRow';
import LinesInput from '../../inputs/LinesInput';
import TextInput from '../../inputs/TextInput';
import Section from '../../ui/Section';

const TeacherAnswerForm = () => (
  <Section title="Answer">
    <InputRow>
      <TextInput source="title" label="Title" />
      <TextInput
        source="grammarTopicId"
        label="Grammar topic"
        hint="Optional: the id of the topic that the reply links to"
      />
    </InputRow>
    <LinesInput
      source="questions"
      label="Questions"
      hint="One on each line, as learners ask them"
      minRows={3}
    />
    <LinesInput
      source="keywords"
      label="Keywords"
      hint="Optional. A question that has every word of one line, and no closer answer, gets this reply"
    />
    <TextInput source="summaryBn" label="Summary in Bangla" hint="Opens the reply" multiline />
    <TextInput source="text" label="Reply" hint="Markdown" multiline minRows={8} />
    <LinesInput
      source="examples"
      label="More examples"
      hint="One on each line, for a learner who asks for more"
      minRows={3}
    />
  </Section>
);

export default TeacherAnswerForm;
