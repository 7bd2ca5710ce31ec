import { useTranslation } from 'react-i18next';

import { useChunk } from '../../src/content/contentQueries';
import { useStartQuiz } from '../../src/player/useStartQuiz';
import { buildGrammarChunkId } from '../../src/practice/practiceChunks';
import { buildGrammarPlan } from '../../src/practice/practicePlans';
import ExplanationCard from '../../src/speech/ExplanationCard';
import Button from '../../src/ui/Button';
import ContentGate from '../../src/ui/ContentGate';
import Header from '../../src/ui/Header';
import Screen from '../../src/ui/Screen';

const GrammarTopicScreen = ({ route }) => {
  const { t } = useTranslation();
  const startQuiz = useStartQuiz();
  const query = useChunk(buildGrammarChunkId(route.params.topicId));
  const topic = query.data?.[0];
  return (
    <Screen
      header={<Header title={topic?.titleEn ?? t('features.grammar')} />}
      footer={
        topic && (
          <Button label={t('practice.start')} onPress={() => startQuiz(buildGrammarPlan(topic))} />
        )
      }
    >
      <ContentGate query={query}>
        {() => <ExplanationCard title={topic.titleBn} markdown={topic.explanationBn} />}
      </ContentGate>
    </Screen>
  );
};

export default GrammarTopicScreen;
