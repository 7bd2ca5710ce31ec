import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useChunk } from '../../src/content/contentQueries';
import { useLocale } from '../../src/i18n/useLocale';
import { useStartQuiz } from '../../src/player/useStartQuiz';
import { buildPackChunkId, buildPhraseLine } from '../../src/speaking/speakingChunks';
import { buildPackListeningPlan } from '../../src/speaking/speakingQuizzes';
import { buildPackProgressKey, selectDoneIds } from '../../src/speaking/speakingSlices';
import { usePackProgress } from '../../src/speaking/usePackProgress';
import ContentGate from '../../src/ui/ContentGate';
import Header from '../../src/ui/Header';
import Row from '../../src/ui/Row';
import Screen from '../../src/ui/Screen';
import SectionTitle from '../../src/ui/SectionTitle';
import TintedTile from '../../src/ui/TintedTile';
import AudioDownloadRow from './AudioDownloadRow';
import PackBanner from './PackBanner';
import PhraseCard from './PhraseCard';

const PackScreen = ({ route, navigation }) => {
  const { packId } = route.params;
  const { t, getLocalisedField } = useLocale();
  const startQuiz = useStartQuiz();
  const getProgress = usePackProgress();
  const chunkId = buildPackChunkId(packId);
  const query = useChunk(chunkId);
  const doneIds = useSelector((state) => selectDoneIds(state, buildPackProgressKey(packId)));
  const title = query.data?.[0] ? getLocalisedField(query.data[0], 'title') : t('phrasebook.title');

  const renderPack = ([pack]) => {
    const lines = pack.phrases.map((phrase) => buildPhraseLine(pack, phrase));
    const casts = pack.dialogue.roles.map(({ cast }) => cast);
    const startIndex = Math.max(
      0,
      lines.findIndex(({ id }) => !doneIds.includes(id)),
    );
    return (
      <>
        <PackBanner
          title={t('phrasebook.practise')}
          scene={pack.scene}
          casts={casts}
          progress={getProgress({ id: pack.id, phraseCount: lines.length })}
          actionLabel={t('phrasebook.practise')}
          onPress={() => navigation.navigate('SayIt', { lines, startIndex, cast: casts[0] })}
        />
        <AudioDownloadRow items={[pack]} />
        <Row gap={10} style={styles.tiles}>
          <TintedTile
            tint="teal"
            picture="ear-medium"
            title={t('phrasebook.listening')}
            subtitle={t('phrasebook.listeningHint')}
            onPress={() => startQuiz(buildPackListeningPlan(pack, t))}
          />
          <TintedTile
            tint="violet"
            picture="performing-arts"
            title={t('rolePlay.shortTitle')}
            subtitle={t('rolePlay.hint')}
            onPress={() => navigation.navigate('RolePlay', { chunkId })}
          />
        </Row>
        <SectionTitle title={t('phrasebook.phrases')} />
        {lines.map((line) => (
          <PhraseCard key={line.id} line={line} isDone={doneIds.includes(line.id)} />
        ))}
      </>
    );
  };

  return (
    <Screen gap={10} header={<Header title={title} />}>
      <ContentGate query={query}>{renderPack}</ContentGate>
    </Screen>
  );
};

const styles = StyleSheet.create({ tiles: { alignItems: 'stretch' } });

export default PackScreen;
