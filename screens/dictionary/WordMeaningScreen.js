import { useTranslation } from 'react-i18next';

import AddToReviewButton from '../../src/review/AddToReviewButton';
import { buildEntrySource } from '../../src/review/cardSources';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Sheet from '../../src/ui/Sheet';
import ContractionCard from './ContractionCard';
import DictionaryGate from './DictionaryGate';
import WordRow from './WordRow';

const NOTED_MATCH_TYPES = ['phrase', 'part', 'misspelt'];

/** The sheet that opens when a word in an example, explanation or model answer is tapped. */
const WordMeaningScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const word = route.params.text.replace(/['’]s$/, '');

  const renderEntries = (index) => {
    const { entries, contraction } = index.findInContext(route.params);
    const isListed = entries.some(({ matchType }) => !NOTED_MATCH_TYPES.includes(matchType));
    return (
      <>
        {contraction && <ContractionCard contraction={contraction} />}
        {!isListed && (
          <AppText variant="heading" isCentered>
            {t('dictionary.noResults', { query: word })}
          </AppText>
        )}
        {entries.map((entry) => (
          <WordRow
            key={entry.id}
            entry={entry}
            action={<AddToReviewButton isIconOnly source={buildEntrySource(entry)} />}
            note={
              NOTED_MATCH_TYPES.includes(entry.matchType) &&
              t(`dictionary.rowNotes.${entry.matchType}`)
            }
          />
        ))}
        {!isListed && (
          <Button
            tone="plain"
            label={t('dictionary.askToAdd')}
            onPress={() => navigation.replace('WordRequest', { word })}
          />
        )}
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
