import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import PronunciationText from '../../src/speaking/PronunciationText';
import { getPronunciation } from '../../src/speaking/speakingChunks';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import Tag from '../../src/ui/Tag';
import { useTheme } from '../../src/ui/theme';

const getPrompt = (line, round) => {
  if (round === 'read')
    return { text: line.textEn, pronunciation: getPronunciation(line), meaningBn: line.textBn };
  // A line without a cue keeps its Bangla in the last round too.
  if (round === 'situation' && line.cueBn)
    return { instructionKey: 'rolePlay.answerInEnglish', text: line.cueBn };
  return { instructionKey: 'rolePlay.sayInEnglish', text: line.textBn };
};

/** The learner's turn, with as much help as the round gives. */
const TurnCard = ({ line, round }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { instructionKey, text, pronunciation, meaningBn } = getPrompt(line, round);
  return (
    <Column isCentered>
      <View style={styles.tag}>
        <Tag label={t('rolePlay.yourTurn')} fill="highlight" color="onHighlight" />
      </View>
      <Card color="card" style={[styles.card, { borderColor: colors.highlightBorder }]}>
        {instructionKey && (
          <AppText variant="caption" color="textSecondary" isCentered>
            {t(instructionKey)}
          </AppText>
        )}
        <AppText variant="heading" isCentered>
          {text}
        </AppText>
        {Boolean(pronunciation) && <PronunciationText text={pronunciation} isCentered />}
        {Boolean(meaningBn) && (
          <AppText color="textSecondary" isCentered>
            {meaningBn}
          </AppText>
        )}
      </Card>
    </Column>
  );
};

const styles = StyleSheet.create({
  tag: { zIndex: 1, marginBottom: -12 },
  card: { alignSelf: 'stretch', gap: 2, paddingTop: 20 },
});

export default TurnCard;
