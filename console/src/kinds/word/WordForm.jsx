import ChoiceInput from '../../inputs/ChoiceInput';
import InputRow from '../../inputs/InputRow';
import LinesInput from '../../inputs/LinesInput';
import ListInput from '../../inputs/ListInput';
import MediaInput from '../../inputs/MediaInput';
import TextInput from '../../inputs/TextInput';
import Section from '../../ui/Section';
import { LINK_FIELDS } from './linkFields';

const WordForm = ({ wasPublished }) => (
  <>
    <Section title="Entry">
      <InputRow>
        <TextInput
          source="headword"
          label="Headword"
          disabled={wasPublished}
          hint={wasPublished && 'Fixed once published'}
        />
        <ChoiceInput source="pos" label="Part of speech" disabled={wasPublished} />
        <ChoiceInput source="cefr" label="Level" />
      </InputRow>
      <TextInput
        source="meaningBn"
        label="Meaning in Bangla"
        hint="Commas separate synonyms. Semicolons separate senses."
      />
      <InputRow>
        <TextInput source="ipa" label="Pronunciation" hint="IPA, without slashes" />
        <TextInput source="americanSpelling" label="American spelling" hint="Only if it differs" />
        <LinesInput
          source="inflectedForms"
          label="Inflected forms"
          hint="One on each line"
          minRows={1}
        />
      </InputRow>
      <MediaInput
        source="audioUrl"
        type="audio"
        hint="Without one, the phone reads the word aloud."
      />
    </Section>
    <Section title="Linked words">
      <InputRow>
        {LINK_FIELDS.map(({ source, label }) => (
          <LinesInput key={source} source={source} label={label} hint="One headword on each line" />
        ))}
      </InputRow>
    </Section>
    <Section title="Examples">
      <ListInput source="examples" noun="example" maxCount={2}>
        {(source) => (
          <InputRow>
            <TextInput source={`${source}.textEn`} label="Sentence in English" />
            <TextInput source={`${source}.textBn`} label="Sentence in Bangla" />
          </InputRow>
        )}
      </ListInput>
    </Section>
  </>
);

export default WordForm;
