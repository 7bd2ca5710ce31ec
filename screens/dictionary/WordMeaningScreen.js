import { useTranslation } from 'react-i18next';

import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Sheet from '../../src/ui/Sheet';
import DictionaryGate from './DictionaryGate';
import WordRow from './WordRow';

/** The sheet that opens when a word in an example, explanation or model answer is tapped. */
const WordMeaningScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const word = route.params.text.replace(/['’]s$/, '');

  const renderEntries = (index) => {
    const entries = index.findByHeadword(word);
    if (entries.length > 0) return entries.map((entry) => <WordRow key={entry.id} entry={entry} />);
    return (
      <>
        <AppText variant="heading" isCentered>
          {t('dictionary.noResults', { query: word })}
        </AppText>
        <Button
          tone="plain"
          label={t('dictionary.askToAdd')}
          onPress={() => navigation.replace('WordRequest', { word })}
        />
      </>
    );
  };

  return (
    <Sheet onClose={navigation.goBack}>
      <DictionaryGate>{renderEntries}</DictionaryGate>
    </Sheet>
  );
};

export default WordMeaningScreen;
