import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useChunk } from '../../src/content/contentQueries';
import { PACK_INDEX_CHUNK_ID, ROLE_PLAY_INDEX_CHUNK_ID } from '../../src/speaking/speakingChunks';
import { selectTodayLineCount } from '../../src/speaking/speakingSlices';
import ContentGate from '../../src/ui/ContentGate';
import Header from '../../src/ui/Header';
import ListRow from '../../src/ui/ListRow';
import Row from '../../src/ui/Row';
import Screen from '../../src/ui/Screen';
import SectionTitle from '../../src/ui/SectionTitle';
import Tag from '../../src/ui/Tag';
import TextButton from '../../src/ui/TextButton';
import TintedTile from '../../src/ui/TintedTile';
import FeaturedPacks from './FeaturedPacks';
import FeaturedRolePlays from './FeaturedRolePlays';

const SpeakScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const packsQuery = useChunk(PACK_INDEX_CHUNK_ID);
  const rolePlays = useChunk(ROLE_PLAY_INDEX_CHUNK_ID).data;
  const todayLineCount = useSelector(selectTodayLineCount);

  return (
    <Screen
      gap={10}
      header={
        <Header title={t('features.speak')}>
          {todayLineCount > 0 && (
            <Row style={styles.today}>
              <Tag label={t('speak.today', { count: todayLineCount })} />
            </Row>
          )}
        </Header>
      }
    >
      <SectionTitle title={t('phrasebook.title')}>
        <TextButton
          icon="search"
          label={t('common.seeAll')}
          aria-label={t('phrasebook.seeAll')}
          onPress={() => navigation.navigate('Phrasebook')}
        />
      </SectionTitle>
      <ContentGate query={packsQuery}>
        {(summaries) => <FeaturedPacks summaries={summaries} />}
      </ContentGate>
      {rolePlays?.length > 0 && (
        <>
          <SectionTitle title={t('rolePlay.title')}>
            <TextButton
              label={t('common.seeAll')}
              aria-label={t('rolePlay.seeAll')}
              onPress={() => navigation.navigate('RolePlays')}
            />
          </SectionTitle>
          <FeaturedRolePlays summaries={rolePlays} />
        </>
      )}
      <SectionTitle title={t('speak.morePractice')} />
      <Row gap={10} style={styles.tiles}>
        <TintedTile
          tint="red"
          picture="mouth"
          title={t('sounds.title')}
          subtitle="v · b · f · p"
          onPress={() => navigation.navigate('Sounds')}
        />
        <TintedTile
          tint="yellow"
          picture="input-latin-uppercase"
          title={t('letters.title')}
          subtitle={t('letters.hint')}
          onPress={() => navigation.navigate('Letters')}
        />
      </Row>
      <ListRow
        picture="studio-microphone"
        tint="violet"
        title={t('speakFreely.title')}
        subtitle={t('speakFreely.hint')}
        onPress={() => navigation.navigate('SpeakingQuestions')}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  today: { marginRight: 8 },
  tiles: { alignItems: 'stretch' },
});

export default SpeakScreen;
