import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { parseUnitId } from '../../src/course/courseChunks';
import { useWordPictures } from '../../src/pictures/useWordPictures';
import SpeakerButton from '../../src/speech/SpeakerButton';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Card from '../../src/ui/Card';
import { getRowTint } from '../../src/ui/colors';
import Column from '../../src/ui/Column';
import EntranceView from '../../src/ui/EntranceView';
import PictureTile from '../../src/ui/PictureTile';
import Screen from '../../src/ui/Screen';
import DialogueLines from './DialogueLines';

const IntroductionStep = ({ quiz: { newWords, dialogue, exercises }, onContinue }) => {
  const { t } = useTranslation();
  const pictures = useWordPictures(parseUnitId(exercises[0].chunkId));
  return (
    <Screen
      hasTopInset={false}
      gap={8}
      footer={<Button label={t('player.startExercises')} onPress={onContinue} />}
    >
      {newWords.length > 0 && (
        <AppText role="heading" variant="title">
          {t('player.newWords')}
        </AppText>
      )}
      {newWords.map(({ textEn, meaningBn, pronunciationBn }, index) => (
        <EntranceView key={textEn} order={index}>
          <Card color="card" style={styles.word}>
            {pictures.has(textEn) && (
              <PictureTile picture={pictures.get(textEn)} tint={getRowTint(index)} size={60} />
            )}
            <Column isFilling>
              <AppText variant="headword" color="primary">
                {textEn}
              </AppText>
              {Boolean(pronunciationBn) && (
                <AppText variant="caption" color="textSecondary">
                  {t('player.pronunciation', { pronunciationBn })}
                </AppText>
              )}
              <AppText>{meaningBn}</AppText>
            </Column>
            <SpeakerButton text={textEn} />
          </Card>
        </EntranceView>
      ))}
      {dialogue.length > 0 && (
        <>
          <AppText role="heading" variant="title">
            {t('player.dialogue')}
          </AppText>
          <DialogueLines lines={dialogue} />
        </>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  word: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
});

export default IntroductionStep;
