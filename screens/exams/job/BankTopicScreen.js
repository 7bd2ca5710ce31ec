import { StyleSheet } from 'react-native';
import { useStore } from 'react-redux';

import { buildBankChunkId } from '../../../src/bank/bankChunks';
import { buildBankPracticePlan } from '../../../src/bank/bankPlans';
import { selectBankAnswers } from '../../../src/bank/bankSlices';
import { useChunk } from '../../../src/content/contentQueries';
import { useLocale } from '../../../src/i18n/useLocale';
import { getBankPicture, getGrammarPicture } from '../../../src/pictures/topicPictures';
import { useStartQuiz } from '../../../src/player/useStartQuiz';
import { PRACTICE_SIZE } from '../../../src/practice/practicePlans';
import AppText from '../../../src/ui/AppText';
import Button from '../../../src/ui/Button';
import Card from '../../../src/ui/Card';
import Column from '../../../src/ui/Column';
import ContentGate from '../../../src/ui/ContentGate';
import Header from '../../../src/ui/Header';
import ItemList from '../../../src/ui/ItemList';
import ListRow from '../../../src/ui/ListRow';
import MessageView from '../../../src/ui/MessageView';
import PictureTile from '../../../src/ui/PictureTile';
import ProgressBar from '../../../src/ui/ProgressBar';
import Row from '../../../src/ui/Row';
import Screen from '../../../src/ui/Screen';
import SectionTitle from '../../../src/ui/SectionTitle';
import { useTopicProgress } from './BankTopicRow';
import RevisionNoteCard from './RevisionNoteCard';

const TopicBanner = ({ topic: { id, titleEn, titleBn, exercises } }) => {
  const { t } = useLocale();
  const total = exercises.length;
  const progress = useTopicProgress(id, total);
  return (
    <Card color="banner">
      <Row gap={12}>
        <PictureTile picture={getBankPicture(id)} tint="yellow" size={64} />
        <Column isFilling>
          <AppText role="heading" variant="heading" color="onBanner">
            {titleEn}
          </AppText>
          <AppText color="onBannerSecondary">{titleBn}</AppText>
        </Column>
      </Row>
      {progress && <ProgressBar progress={progress.correctCount / total} label={titleEn} />}
      <AppText variant="label" color="highlight">
        {progress
          ? t('bank.progress', progress)
          : t('bank.questionCount', { questionCount: total })}
      </AppText>
    </Card>
  );
};

const BankTopicScreen = ({ navigation, route }) => {
  const { t } = useLocale();
  const store = useStore();
  const startQuiz = useStartQuiz();
  const query = useChunk(buildBankChunkId(route.params.topicId));
  const topic = query.data?.[0];

  const handlePractise = () =>
    startQuiz(buildBankPracticePlan(topic, selectBankAnswers(store.getState())));

  const renderHeader = () => (
    <Column gap={12} style={styles.header}>
      <TopicBanner topic={topic} />
      {Boolean(topic.grammarTopicId) && (
        <ListRow
          picture={getGrammarPicture(topic.grammarTopicId)}
          tint="blue"
          title={t('bank.rule')}
          onPress={() => navigation.navigate('GrammarTopic', { topicId: topic.grammarTopicId })}
        />
      )}
      {topic.notes.length > 0 && <SectionTitle title={t('bank.notes')} />}
    </Column>
  );

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('bank.title')} />}
      footer={
        topic && (
          <Button
            label={t('bank.practise', { questionCount: PRACTICE_SIZE })}
            onPress={handlePractise}
          />
        )
      }
    >
      <ContentGate query={query}>
        {() => (
          <ItemList
            data={topic.notes}
            ListHeaderComponent={renderHeader()}
            ListEmptyComponent={<MessageView pose="teacher" title={t('bank.unseenFirst')} />}
            renderItem={({ item }) => <RevisionNoteCard topicId={topic.id} note={item} />}
          />
        )}
      </ContentGate>
    </Screen>
  );
};

const styles = StyleSheet.create({ header: { marginBottom: 8 } });

export default BankTopicScreen;
