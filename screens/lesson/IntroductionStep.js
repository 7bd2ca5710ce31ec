import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { heightPercentageToDP } from 'react-native-responsive-screen';

import { useWordPictures } from '../../src/pictures/useWordPictures';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Column from '../../src/ui/Column';
import DoubleTapGuard from '../../src/ui/DoubleTapGuard';
import Mascot from '../../src/ui/Mascot';
import Screen from '../../src/ui/Screen';
import DialogueLines from './DialogueLines';
import NewWordCard from './NewWordCard';

/** A lesson's dialogue, or the few new words that the next exercise uses. */
const IntroductionStep = ({ introduction: { words, dialogue }, unitId, onContinue }) => {
  const { t } = useTranslation();
  const pictures = useWordPictures(unitId);
  return (
    <Screen
      hasTopInset={false}
      gap={10}
      footer={
        <DoubleTapGuard>
          <Button label={t('common.continue')} onPress={onContinue} />
        </DoubleTapGuard>
      }
    >
      <AppText role="heading" variant="title">
        {words ? t('player.newWords', { count: words.length }) : t('player.dialogue')}
      </AppText>
      {dialogue && <DialogueLines lines={dialogue} hasSayIt />}
      {words?.length > 1 && (
        <Column isCentered style={styles.mascot}>
          <Mascot pose="teacher" size={heightPercentageToDP(words.length === 2 ? 26 : 16)} />
        </Column>
      )}
      {words?.map((word, index) => (
        <NewWordCard
          key={word.textEn}
          word={word}
          picture={pictures.get(word.textEn)}
          index={index}
          isLarge={words.length === 1}
        />
      ))}
    </Screen>
  );
};

const styles = StyleSheet.create({ mascot: { flexGrow: 1, justifyContent: 'center' } });

export default IntroductionStep;
