import ChoiceInput from '../../inputs/ChoiceInput';
import { DIFFICULTY_LABELS } from '../../inputs/choices';
import InputRow from '../../inputs/InputRow';
import LinesInput from '../../inputs/LinesInput';
import ListInput from '../../inputs/ListInput';
import TextInput from '../../inputs/TextInput';
import Section from '../../ui/Section';

const TurnFields = ({ source }) => (
  <>
    <TextInput source={`${source}.questionEn`} label="Question in English" />
    <TextInput source={`${source}.questionBn`} label="Question in Bangla" />
    <TextInput
      source={`${source}.sampleEn`}
      label="Sample answer"
      hint="Shown when the learner asks for help"
    />
    <TextInput source={`${source}.reactionEn`} label="Reaction" hint="It must suit any answer" />
    <ListInput
      source={`${source}.keywordReactions`}
      noun="reaction to a word"
      createEntry={() => ({ keywords: [] })}
      summarize={({ textEn }) => textEn}
    >
      {(reactionSource) => (
        <>
          <LinesInput
            source={`${reactionSource}.keywords`}
            label="Words in the answer"
            hint="One on each line"
            minRows={2}
          />
          <TextInput source={`${reactionSource}.textEn`} label="Reaction to them" />
        </>
      )}
    </ListInput>
  </>
);

const ConversationForm = () => (
  <>
    <Section title="Topic">
      <InputRow>
        <TextInput source="titleEn" label="Title in English" />
        <TextInput source="titleBn" label="Title in Bangla" />
        <ChoiceInput source="level" label="Level" choices={DIFFICULTY_LABELS} parse={Number} />
      </InputRow>
      <LinesInput
        source="keywords"
        label="Keywords"
        hint="One word on each line. A learner who names one gets this topic"
        minRows={3}
      />
    </Section>
    <Section title="Questions">
      <ListInput
        source="turns"
        noun="question"
        maxCount={10}
        summarize={({ questionEn }) => questionEn}
      >
        {(source) => <TurnFields source={source} />}
      </ListInput>
    </Section>
  </>
);

export default ConversationForm;
