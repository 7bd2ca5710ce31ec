import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findLinkedEntry } from '../../src/dictionary/findLinkedEntry';
import AppText from '../../src/ui/AppText';
import RaisedPressable from '../../src/ui/RaisedPressable';
import Row from '../../src/ui/Row';
import EntryHeading from './EntryHeading';

const WordChip = ({ link, tone, onPress }) => (
  <RaisedPressable tone={tone} style={styles.chip} onPress={onPress}>
    <AppText variant="label">{link.headword}</AppText>
  </RaisedPressable>
);

/** `entry` is absent without the dictionary. */
const FamilyTile = ({ link, entry, onPress }) => (
  <View style={styles.tileCell}>
    <RaisedPressable style={styles.tile} onPress={onPress}>
      <AppText variant="label">{link.headword}</AppText>
      {entry && (
        <AppText variant="caption" color="textSecondary">
          {`${entry.pos} · ${entry.meaningBn
            .replace(/\s*\(.*?\)\s*/g, ' ')
            .split(/[,;]/)[0]
            .trim()}`}
        </AppText>
      )}
    </RaisedPressable>
  </View>
);

const LinkSection = ({ title, links, index, Item, tone }) => {
  const navigation = useNavigation();
  // A linked word may have been unpublished since.
  const items = links
    .map((link) => ({ link, entry: index && findLinkedEntry(index, link) }))
    .filter(({ entry }) => entry || !index);
  if (items.length === 0) return null;
  return (
    <>
      <EntryHeading title={title} />
      <Row isWrapping style={styles.items}>
        {items.map(({ link, entry }) => (
          <Item
            key={link.headword}
            link={link}
            entry={entry}
            tone={tone}
            onPress={() => navigation.push('WordEntry', { link })}
          />
        ))}
      </Row>
    </>
  );
};

/** The word's synonyms, antonyms and family. `index` is absent without the dictionary. */
const LinkedWords = ({ word: { pos, synonyms = [], antonyms = [], relatedWords = [] }, index }) => {
  const { t } = useTranslation();
  const linkInSamePos = (headword) => ({ headword, pos });
  return (
    <>
      <LinkSection
        title={t('dictionary.synonyms')}
        links={synonyms.map(linkInSamePos)}
        index={index}
        Item={WordChip}
        tone="teal"
      />
      <LinkSection
        title={t('dictionary.antonyms')}
        links={antonyms.map(linkInSamePos)}
        index={index}
        Item={WordChip}
        tone="rose"
      />
      <LinkSection
        title={t('dictionary.family')}
        links={relatedWords.map((headword) => ({ headword }))}
        index={index}
        Item={FamilyTile}
      />
    </>
  );
};

const styles = StyleSheet.create({
  items: { alignItems: 'stretch' },
  chip: { flexGrow: 1, flexShrink: 1, alignItems: 'center', paddingHorizontal: 14 },
  tileCell: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
  tile: { flexGrow: 1, paddingHorizontal: 12, paddingVertical: 6 },
});

export default LinkedWords;
