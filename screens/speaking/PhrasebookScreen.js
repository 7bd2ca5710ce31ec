import { useDeferredValue, useState } from 'react';

import { useChunk } from '../../src/content/contentQueries';
import { useLocale } from '../../src/i18n/useLocale';
import { PACK_INDEX_CHUNK_ID } from '../../src/speaking/speakingChunks';
import { usePackProgress } from '../../src/speaking/usePackProgress';
import { getRowTint } from '../../src/ui/colors';
import ContentGate from '../../src/ui/ContentGate';
import Header from '../../src/ui/Header';
import Icon from '../../src/ui/Icon';
import ItemList from '../../src/ui/ItemList';
import ListRow from '../../src/ui/ListRow';
import Screen from '../../src/ui/Screen';
import SearchField from '../../src/ui/SearchField';
import SectionTitle from '../../src/ui/SectionTitle';
import PhraseSearchResults from './PhraseSearchResults';

const groupPacks = (packs) =>
  [...new Set(packs.map(({ group }) => group))].flatMap((name) =>
    packs.filter(({ group }) => group === name),
  );

const PhrasebookScreen = ({ navigation }) => {
  const { t, getLocalisedField } = useLocale();
  const getProgress = usePackProgress();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());

  const renderPacks = (packs) => (
    <ItemList
      data={packs}
      renderItem={({ item: pack, index }) => (
        <>
          {pack.group !== packs[index - 1]?.group && (
            <SectionTitle
              title={t([`phrasebook.groups.${pack.group}`, 'phrasebook.groups.other'])}
            />
          )}
          <ListRow
            picture={pack.svg}
            tint={getRowTint(index)}
            title={getLocalisedField(pack, 'title')}
            subtitle={getProgress(pack).label}
            trailing={
              getProgress(pack).fraction === 1 ? (
                <Icon name="checkmark-circle" color="success" />
              ) : undefined
            }
            onPress={() => navigation.navigate('Pack', { packId: pack.id })}
          />
        </>
      )}
    />
  );

  return (
    <Screen isScrollable={false} gap={8} header={<Header title={t('phrasebook.title')} />}>
      <SearchField label={t('phrasebook.search')} value={text} onChangeText={setText} />
      <ContentGate query={useChunk(PACK_INDEX_CHUNK_ID)}>
        {(summaries) =>
          query ? (
            <PhraseSearchResults summaries={summaries} query={query} />
          ) : (
            renderPacks(groupPacks(summaries))
          )
        }
      </ContentGate>
    </Screen>
  );
};

export default PhrasebookScreen;
