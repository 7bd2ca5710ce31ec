import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ListRow from '../../src/ui/ListRow';
import RowGroup from '../../src/ui/RowGroup';
import TextButton from '../../src/ui/TextButton';
import EntryHeading from './EntryHeading';

const INITIAL_PHRASE_COUNT = 4;
const ADDED_PHRASE_COUNT = 12;

/** The dictionary's phrases that contain `word`, the most common first. */
const PhraseList = ({ word, index }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phrases = useMemo(() => index.findPhrases(word), [index, word]);
  const [shownCount, setShownCount] = useState(INITIAL_PHRASE_COUNT);
  if (phrases.length === 0) return null;
  return (
    <>
      <EntryHeading title={t('dictionary.phrases')} />
      <RowGroup>
        {phrases.slice(0, shownCount).map(({ id, headword, meaningBn }) => (
          <ListRow
            key={id}
            isFlat
            title={headword}
            subtitle={meaningBn}
            onPress={() => navigation.push('WordEntry', { wordId: id })}
          />
        ))}
        {phrases.length > shownCount && (
          <TextButton
            icon="chevron-down"
            label={t('dictionary.morePhrases')}
            style={styles.more}
            onPress={() => setShownCount(shownCount + ADDED_PHRASE_COUNT)}
          />
        )}
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({ more: { justifyContent: 'center' } });

export default PhraseList;
