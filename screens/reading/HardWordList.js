import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listHardWords } from '../../src/reading/hardWords';
import { useLearnerLevel } from '../../src/reading/useLearnerLevel';
import AddToReviewButton from '../../src/review/AddToReviewButton';
import { buildEntrySource } from '../../src/review/cardSources';
import AppText from '../../src/ui/AppText';
import ItemList from '../../src/ui/ItemList';
import MessageView from '../../src/ui/MessageView';
import WordRow from '../dictionary/WordRow';

const renderItem = ({ item }) => (
  <WordRow
    isOwnText
    entry={item}
    action={<AddToReviewButton isIconOnly source={buildEntrySource(item)} />}
  />
);

const HardWordList = ({ dictionary, blocks }) => {
  const { t } = useTranslation();
  const level = useLearnerLevel();
  const entries = useMemo(() => {
    const sentences = blocks.flatMap((block) => block.sentences.map(({ text }) => text));
    return listHardWords(dictionary, sentences, level);
  }, [dictionary, blocks, level]);

  if (entries.length === 0)
    return (
      <MessageView
        pose="done"
        title={t('reading.own.noHardWords')}
        message={t('reading.own.noHardWordsMessage')}
      />
    );
  const hint = (
    <AppText variant="caption" color="textSecondary" style={styles.hint}>
      {t('reading.own.hardWordsHint')}
    </AppText>
  );
  return <ItemList data={entries} ListHeaderComponent={hint} renderItem={renderItem} />;
};

const styles = StyleSheet.create({ hint: { marginBottom: 8 } });

export default HardWordList;
