import { useTranslation } from 'react-i18next';

import { buildGrammarChunkId } from '../../src/content/chunkIds';
import { useChunk } from '../../src/content/contentQueries';
import { buildGrammarPlan } from '../../src/exercises/practicePlans';
import { useStartSession } from '../../src/navigation/useStartSession';
import Button from '../../src/ui/Button';
import ContentGate from '../../src/ui/ContentGate';
import ExplanationCard from '../../src/ui/ExplanationCard';
import Header from '../../src/ui/Header';
import Screen from '../../src/ui/Screen';

const GrammarTopicScreen = ({ route }) => {
  const { t } = useTranslation();
  const startSession = useStartSession();
  const query = useChunk(buildGrammarChunkId(route.params.topicId));
  const topic = query.data?.[0];
  return (
    <Screen
      header={<Header title={topic?.titleEn ?? t('features.grammar')} />}
      footer={
        topic && (
          <Button
            label={t('practice.start')}
            onPress={() => startSession(buildGrammarPlan(topic))}
          />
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
