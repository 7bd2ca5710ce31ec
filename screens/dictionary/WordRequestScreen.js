import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { QUOTA_EXHAUSTED_STATUS } from '../../api/ApiError';
import { useDictionary } from '../../src/dictionary/useDictionary';
import { selectIsOnline } from '../../src/environment/environmentSlice';
import { useLocale } from '../../src/i18n/useLocale';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Header from '../../src/ui/Header';
import MascotBubble from '../../src/ui/MascotBubble';
import MessageView from '../../src/ui/MessageView';
import Notice from '../../src/ui/Notice';
import Screen from '../../src/ui/Screen';
import TextField from '../../src/ui/TextField';
import { submitWordRequest } from '../../src/wordRequests/wordRequestThunks';
import { countCodePoints } from '../../utils/text';

const MAX_WORD_LENGTH = 40;
const MAX_NOTE_LENGTH = 200;

const WordRequestScreen = ({ navigation, route }) => {
  const { t, describeError } = useLocale();
  const dispatch = useDispatch();
  const { data: index } = useDictionary();
  const isOnline = useSelector(selectIsOnline);
  const [typedWord, setTypedWord] = useState(route.params.word);
  const [note, setNote] = useState('');
  const word = typedWord.trim().toLowerCase();
  const checkLength = (text, maximum) =>
    countCodePoints(text) > maximum && t('common.tooLong', { maximum });
  const wordError = checkLength(word, MAX_WORD_LENGTH);
  const noteError = checkLength(note, MAX_NOTE_LENGTH);

  const {
    mutate,
    data: result,
    error,
    isPending,
  } = useMutation({
    mutationFn: async () => {
      const [entry] = index?.findByHeadword(word) ?? [];
      return entry
        ? { wordId: entry.id }
        : dispatch(submitWordRequest({ word, note: note.trim() }));
    },
    onSuccess: ({ wordId }) => wordId && navigation.replace('WordEntry', { wordId }),
  });

  const header = <Header title={t('wordRequest.title')} />;
  if (result?.id) {
    return (
      <Screen
        header={header}
        footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      >
        <MessageView
          pose="mail"
          title={t('wordRequest.sentTitle')}
          message={t('wordRequest.sentMessage', { word: result.word })}
        />
      </Screen>
    );
  }

  return (
    <Screen
      gap={16}
      header={header}
      footer={
        <Button
          label={t('wordRequest.send')}
          isBusy={isPending}
          isDisabled={!word || Boolean(wordError || noteError)}
          onPress={() => mutate()}
        />
      }
    >
      <MascotBubble pose="writing">
        <AppText>{t('wordRequest.intro')}</AppText>
      </MascotBubble>
      {!isOnline && !error && <Notice icon="cloud-offline" message={t('wordRequest.offline')} />}
      {error && (
        <Notice
          isError
          icon="alert-circle"
          message={
            error.status === QUOTA_EXHAUSTED_STATUS ? t('wordRequest.limit') : describeError(error)
          }
        />
      )}
      <TextField
        label={t('wordRequest.word')}
        value={typedWord}
        error={wordError}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setTypedWord}
      />
      <TextField
        label={t('wordRequest.note')}
        placeholder={t('wordRequest.notePlaceholder')}
        value={note}
        error={noteError}
        multiline
        inputStyle={styles.note}
        onChangeText={setNote}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ note: { minHeight: 96, verticalAlign: 'top' } });

export default WordRequestScreen;
