import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getExercise } from '../../../src/player/quiz';
import { listSpeakers } from '../../../src/player/speakers';
import { useReadAloud } from '../../../src/speech/useReadAloud';
import Column from '../../../src/ui/Column';
import Screen from '../../../src/ui/Screen';
import { useIsCompact } from '../../../src/ui/useIsCompact';
import ExercisePrompt from '../../lesson/ExercisePrompt';
import ChoiceInput from '../../lesson/inputs/ChoiceInput';
import ButtonRow from '../ButtonRow';

/** The question at `quiz.position`. `onChange` receives an option, or '' for no answer. */
const JobMockQuestion = ({ quiz, primaryAction, onChange }) => {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const readAloud = useReadAloud();
  const { position, exercises, answers } = quiz;
  const exercise = getExercise(quiz, position);
  const response = answers[position]?.response ?? '';

  useEffect(() => readAloud.stop, [readAloud]);

  const clearAction = {
    label: t('bank.clearAnswer'),
    tone: response ? 'plain' : 'disabled',
    disabled: !response,
    onPress: () => onChange(''),
  };

  return (
    <Screen
      hasTopInset={false}
      footer={<ButtonRow secondary={clearAction} primary={primaryAction} />}
    >
      <Column gap={isCompact ? 8 : 14} style={styles.content}>
        <ExercisePrompt
          question={{ exercise, response }}
          speaker={listSpeakers(exercises)[position]}
        />
        <ChoiceInput exercise={exercise} response={response} onChange={onChange} />
      </Column>
    </Screen>
  );
};

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingTop: 6, marginBottom: -12 } });

export default JobMockQuestion;
