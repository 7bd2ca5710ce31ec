import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { heightPercentageToDP } from 'react-native-responsive-screen';

import SpeakerButton from '../../src/speech/SpeakerButton';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import { getRowTint } from '../../src/ui/colors';
import Column from '../../src/ui/Column';
import EntranceView from '../../src/ui/EntranceView';
import Mascot from '../../src/ui/Mascot';
import PictureTile from '../../src/ui/PictureTile';

/** `isLarge` is for a word that has the screen to itself, which the mascot presents if it has no picture. */
const NewWordCard = ({ word: { textEn, meaningBn, pronunciationBn }, picture, index, isLarge }) => {
  const { t } = useTranslation();
  const pictureSize = heightPercentageToDP(isLarge ? 24 : 11);
  return (
    <EntranceView order={index} style={isLarge && styles.frame}>
      <Card color="card" style={[styles.card, !isLarge && styles.rowCard]}>
        {picture && <PictureTile picture={picture} tint={getRowTint(index)} size={pictureSize} />}
        {!picture && isLarge && <Mascot pose="teacher" size={pictureSize} />}
        <Column isFilling={!isLarge} isCentered={isLarge} gap={2}>
          <AppText
            variant="headword"
            color="primary"
            isCentered={isLarge}
            maxFontSizeMultiplier={1.2}
            style={isLarge ? styles.largeWord : !picture && styles.word}
          >
            {textEn}
          </AppText>
          {Boolean(pronunciationBn) && (
            <AppText variant="caption" color="textSecondary">
              {t('player.pronunciation', { pronunciationBn })}
            </AppText>
          )}
          <AppText variant="prompt" isCentered={isLarge}>
            {meaningBn}
          </AppText>
        </Column>
        <SpeakerButton text={textEn} size={isLarge ? 60 : 48} />
      </Card>
    </EntranceView>
  );
};

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16 },
  rowCard: { flexDirection: 'row', gap: 12, paddingVertical: 12 },
  word: { fontSize: 24, lineHeight: 32 },
  largeWord: { fontSize: 28, lineHeight: 38 },
});

export default NewWordCard;
