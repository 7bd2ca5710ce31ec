import EntryIdInput from '../../inputs/EntryIdInput';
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
          <EntryIdInput
            source={`${path}.wordId`}
            hint="The picture must show the entry’s first meaning"
          />
          <SvgInput source={`${path}.svg`} />
        </>
      )}
    </ListInput>
  </Section>
);

export default PictureSetForm;
