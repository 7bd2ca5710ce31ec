import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SOUNDS } from '../../src/speaking/sounds';
import { useCanReadAloud } from '../../src/speech/useCanReadAloud';
import { useReadAloud } from '../../src/speech/useReadAloud';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import Icon from '../../src/ui/Icon';
import PictureTile from '../../src/ui/PictureTile';
import RaisedPressable from '../../src/ui/RaisedPressable';
import Row from '../../src/ui/Row';
import TextButton from '../../src/ui/TextButton';

const PICTURES = {
  'v-b': 'biting-lip',
  'z-j': 'honeybee',
  'f-p': 'wind-face',
  's-sh': 'shushing-face',
  th: 'tongue',
  'vowel-length': 'ewe',
  cluster: 'school',
};

const ExampleButton = ({ word, letters }) => {
  const readAloud = useReadAloud();
  const canPlay = useCanReadAloud({ text: word });
  const startIndex = word.indexOf(letters);
  return (
    <RaisedPressable
      aria-label={word}
      disabled={!canPlay}
      onPress={() => readAloud.play({ text: word })}
      style={styles.example}
    >
      {canPlay && <Icon name="volume-high" size={18} color="primary" />}
      <AppText variant="label">
        {word.slice(0, startIndex)}
        <AppText variant="label" color="accent">
          {letters}
        </AppText>
        {word.slice(startIndex + letters.length)}
      </AppText>
    </RaisedPressable>
  );
};

/** How to make a key of SOUNDS, with two words that differ by it and the way to its listening set. */
const SoundTipCard = ({ sound, tint = 'orange' }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { contrast, examples } = SOUNDS[sound];
  return (
    <Card color={`${tint}Tint`} style={styles.card}>
      <Row gap={12} style={styles.tip}>
        <PictureTile picture={PICTURES[sound]} tint="yellow" size={60} />
        <Column isFilling>
          <AppText role="heading" variant="label">
            {t(`sounds.tips.${sound}.title`)}
          </AppText>
          <AppText variant="caption">{t(`sounds.tips.${sound}.text`)}</AppText>
        </Column>
      </Row>
      <Row>
        {examples.map(([word, letters]) => (
          <ExampleButton key={word} word={word} letters={letters} />
        ))}
      </Row>
      <TextButton
        icon="ear"
        color="text"
        label={t('sounds.practise')}
        style={styles.link}
        onPress={() => navigation.navigate('Listening', { contrast })}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingBottom: 2 },
  tip: { alignItems: 'flex-start' },
  example: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  link: { marginTop: -6 },
});

export default SoundTipCard;
