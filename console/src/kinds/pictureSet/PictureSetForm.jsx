import ListInput from '../../inputs/ListInput';
import NumberInput from '../../inputs/NumberInput';
import TextInput from '../../inputs/TextInput';
import Section from '../../ui/Section';
import SvgInput from './SvgInput';

const PictureSetForm = ({ wasPublished }) => (
  <Section title="Word pictures">
    <NumberInput source="id" label="Unit number" disabled={wasPublished} />
    <ListInput source="words" noun="picture">
      {(path) => (
        <>
          <TextInput
            source={`${path}.textEn`}
            label="Word"
            hint="Exactly as in the unit’s lesson"
          />
          <TextInput
            source={`${path}.wordId`}
            label="Dictionary entry"
            hint="Such as book:noun. Only if the picture shows that entry’s first meaning."
          />
          <SvgInput source={`${path}.svg`} />
        </>
      )}
    </ListInput>
  </Section>
);

export default PictureSetForm;
