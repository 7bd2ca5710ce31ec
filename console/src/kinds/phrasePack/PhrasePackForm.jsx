import { useWatch } from 'react-hook-form';

import ChoiceInput from '../../inputs/ChoiceInput';
import { createId } from '../../inputs/createId';
import InputRow from '../../inputs/InputRow';
import LinesInput from '../../inputs/LinesInput';
import ListInput from '../../inputs/ListInput';
import NumberInput from '../../inputs/NumberInput';
import TextInput from '../../inputs/TextInput';
import TitleInputs from '../../inputs/TitleInputs';
import ClipsSection from '../../speaking/ClipsSection';
import DialogueSection from '../../speaking/DialogueSection';
import StressedPronunciationInput from '../../speaking/StressedPronunciationInput';
import Section from '../../ui/Section';
import SvgInput from '../pictureSet/SvgInput';

const SCENE_LABELS = {
  1: 'School',
  2: 'Village',
  3: 'Town',
  4: 'River and train',
  5: 'Airport',
  6: 'Tea garden',
  7: 'Sundarbans',
  8: 'City at night',
};

const ReplyInput = ({ source }) => {
  const phrases = useWatch({ name: 'phrases' }) ?? [];
  const choices = {
    '': 'None',
    ...Object.fromEntries(phrases.map(({ id, textEn }) => [id, textEn])),
  };
  return <ChoiceInput source={source} label="Reply" choices={choices} />;
};

const PhrasePackForm = () => (
  <>
    <Section title="Pack">
      <TitleInputs />
      <InputRow>
        <ChoiceInput source="group" label="Group" />
        <NumberInput source="order" label="Position in the list" />
        <ChoiceInput source="scene" label="Scene" choices={SCENE_LABELS} parse={Number} />
      </InputRow>
      <SvgInput source="svg" />
    </Section>
    <Section title="Phrases">
      <ListInput
        source="phrases"
        noun="phrase"
        createEntry={() => ({ id: createId('phrase') })}
        summarize={({ textEn }) => textEn}
      >
        {(path) => (
          <>
            <TextInput source={`${path}.textEn`} label="English" />
            <TextInput source={`${path}.meaningBn`} label="Meaning in Bangla" />
            <StressedPronunciationInput path={path} />
            <TextInput source={`${path}.noteBn`} label="Note in Bangla" hint="Optional" />
          </>
        )}
      </ListInput>
    </Section>
    <DialogueSection />
    <Section title="What the other person says">
      <ListInput
        source="listening"
        noun="question"
        createEntry={() => ({ id: createId('heard') })}
        summarize={({ meaningBn }) => meaningBn}
      >
        {(path) => (
          <>
            <TextInput
              source={`${path}.meaningBn`}
              label="Meaning in Bangla"
              hint="The other questions’ meanings are the wrong options"
            />
            <LinesInput source={`${path}.wordings`} label="Wordings" hint="One on each line" />
            <ReplyInput source={`${path}.replyId`} />
          </>
        )}
      </ListInput>
    </Section>
    <ClipsSection />
  </>
);

export default PhrasePackForm;
