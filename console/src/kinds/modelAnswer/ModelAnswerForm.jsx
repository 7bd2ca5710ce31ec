import { useWatch } from 'react-hook-form';

import ChoiceInput from '../../inputs/ChoiceInput';
import { useServerChoices } from '../../inputs/choices';
import InputRow from '../../inputs/InputRow';
import TextInput from '../../inputs/TextInput';
import Section from '../../ui/Section';
import ExamsInput from '../../inputs/ExamsInput';
import WritingTaskFields from './WritingTaskFields';

const ModelAnswerForm = ({ wasPublished }) => {
  const [category, form, envelope, cvEn] = useWatch({
    name: ['category', 'form', 'envelope', 'cvEn'],
  });
  const formNames = useServerChoices('form');
  const formChoices = Object.fromEntries([['', 'none'], ...formNames.map((name) => [name, name])]);
  return (
    <>
      <Section title="Title">
        <InputRow>
          <TextInput source="title" label="Title in English" />
          <TextInput source="titleBn" label="Title in Bangla" />
        </InputRow>
        <InputRow>
          <ChoiceInput
            source="category"
            label="Category"
            disabled={wasPublished}
            hint={wasPublished && 'Fixed once published'}
          />
          <ChoiceInput
            source="form"
            label="Form"
            choices={formChoices}
            disabled={wasPublished}
            hint={wasPublished ? 'Fixed once published' : 'Optional'}
          />
          <ExamsInput />
        </InputRow>
      </Section>
      <Section title="Answer">
        <TextInput
          source="bodyEn"
          label="Text in English"
          hint="A blank line starts a new block"
          multiline
          minRows={8}
        />
        <TextInput
          source="bodyBn"
          label="Translation in Bangla"
          hint="The same blocks and lines as the English"
          multiline
          minRows={8}
        />
        {(category === 'letter' || envelope?.from || envelope?.to) && (
          <InputRow>
            <TextInput source="envelope.from" label="Envelope: from" multiline minRows={3} />
            <TextInput source="envelope.to" label="Envelope: to" multiline minRows={3} />
          </InputRow>
        )}
        {(category === 'application' || cvEn) && (
          <TextInput
            source="cvEn"
            label="CV"
            hint="Only for a job application"
            multiline
            minRows={2}
          />
        )}
        <TextInput
          source="noteBn"
          label="Note in Bangla"
          hint="How to write one’s own answer"
          multiline
          minRows={4}
        />
      </Section>
      <Section title="Writing task">
        <WritingTaskFields source="task" hasChart={form === 'graph'} />
      </Section>
    </>
  );
};

export default ModelAnswerForm;
