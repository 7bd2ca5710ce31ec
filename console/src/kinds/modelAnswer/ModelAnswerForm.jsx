import { useWatch } from 'react-hook-form';

import ChoiceInput from '../../inputs/ChoiceInput';
import InputRow from '../../inputs/InputRow';
import TextInput from '../../inputs/TextInput';
import Section from '../../ui/Section';
import ExamsInput from '../../inputs/ExamsInput';

const ModelAnswerForm = ({ wasPublished }) => {
  const [category, envelope, cvEn] = useWatch({ name: ['category', 'envelope', 'cvEn'] });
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
          <ExamsInput />
        </InputRow>
      </Section>
      <Section title="Answer">
        <TextInput source="bodyEn" label="Text in English" hint="Markdown" multiline minRows={8} />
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
    </>
  );
};

export default ModelAnswerForm;
