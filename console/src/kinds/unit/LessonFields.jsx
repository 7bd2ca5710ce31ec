import { Typography } from '@mui/material';
import { upperFirst } from 'lodash-es';

import ChoiceInput from '../../inputs/ChoiceInput';
import EntryIdInput from '../../inputs/EntryIdInput';
import InputRow from '../../inputs/InputRow';
import ListInput from '../../inputs/ListInput';
import TextInput from '../../inputs/TextInput';
import ExercisesInput from '../../exercises/ExercisesInput';

const formatLessonKind = (kind) => (kind === 'error' ? 'Common errors' : upperFirst(kind));

const LessonFields = ({ source }) => (
  <>
    <InputRow>
      <TextInput source={`${source}.titleEn`} label="Title in English" />
      <TextInput source={`${source}.titleBn`} label="Title in Bangla" />
      <ChoiceInput source={`${source}.kind`} label="Kind" formatChoice={formatLessonKind} />
    </InputRow>
    <Typography variant="h3">New words</Typography>
    <ListInput source={`${source}.newWords`} noun="word" summarize={({ textEn }) => textEn}>
      {(wordSource) => (
        <>
          <InputRow>
            <TextInput source={`${wordSource}.textEn`} label="English" />
            <TextInput source={`${wordSource}.meaningBn`} label="Meaning in Bangla" />
            <TextInput source={`${wordSource}.pronunciationBn`} label="Sound in Bangla" />
          </InputRow>
          <InputRow>
            <TextInput source={`${wordSource}.emoji`} label="Emoji" />
            <EntryIdInput source={`${wordSource}.wordId`} />
          </InputRow>
        </>
      )}
    </ListInput>
    <Typography variant="h3">Dialogue</Typography>
    <ListInput source={`${source}.dialogue`} noun="line" summarize={({ textEn }) => textEn}>
      {(lineSource) => (
        <>
          <TextInput source={`${lineSource}.speaker`} label="Speaker" />
          <TextInput source={`${lineSource}.textEn`} label="Line in English" />
          <TextInput source={`${lineSource}.textBn`} label="Line in Bangla" />
        </>
      )}
    </ListInput>
    <Typography variant="h3">Exercises</Typography>
    <ExercisesInput source={`${source}.exercises`} />
  </>
);

export default LessonFields;
