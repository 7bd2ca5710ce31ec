import { useWatch } from 'react-hook-form';

import ChoiceInput from '../../inputs/ChoiceInput';
import { createId } from '../../inputs/createId';
import InputRow from '../../inputs/InputRow';
import ListInput from '../../inputs/ListInput';
import NumberInput from '../../inputs/NumberInput';
import TextInput from '../../inputs/TextInput';
import TitleInputs from '../../inputs/TitleInputs';
import ClipsSection from '../../speaking/ClipsSection';
import PronunciationInput from '../../speaking/PronunciationInput';
import Section from '../../ui/Section';
import SvgInput from '../pictureSet/SvgInput';

const CardFields = ({ source }) => {
  const type = useWatch({ name: `${source}.type` });
  return (
    <>
      <InputRow>
        <ChoiceInput source={`${source}.type`} label="Type" />
        <TextInput source={`${source}.textEn`} label="English" />
        <PronunciationInput
          source={`${source}.pronunciationBn`}
          englishSource={`${source}.textEn`}
        />
      </InputRow>
      {['letter', 'blend'].includes(type) && (
        <ListInput source={`${source}.parts`} noun="sound">
          {(path) => (
            <InputRow>
              <TextInput source={`${path}.letters`} label="Letters" />
              <TextInput source={`${path}.soundBn`} label="Their sound in Bangla" />
            </InputRow>
          )}
        </ListInput>
      )}
      {type === 'letter' && (
        <InputRow>
          <TextInput source={`${source}.exampleEn`} label="Example word" />
          <PronunciationInput
            source={`${source}.examplePronunciationBn`}
            englishSource={`${source}.exampleEn`}
            label="Example’s sound in Bangla"
          />
        </InputRow>
      )}
      <TextInput source={`${source}.meaningBn`} label="Meaning in Bangla" />
      <TextInput source={`${source}.noteBn`} label="Note in Bangla" />
      <SvgInput source={`${source}.svg`} />
    </>
  );
};

const LetterLessonForm = () => (
  <>
    <Section title="Lesson">
      <TitleInputs />
      <NumberInput source="order" label="Position in the list" />
      <TextInput source="introBn" label="Introduction in Bangla" multiline minRows={2} />
    </Section>
    <Section title="Cards">
      <ListInput
        source="cards"
        noun="card"
        createEntry={() => ({ id: createId('card'), type: 'letter' })}
        summarize={({ textEn }) => textEn}
      >
        {(path) => <CardFields source={path} />}
      </ListInput>
    </Section>
    <ClipsSection />
  </>
);

export default LetterLessonForm;
