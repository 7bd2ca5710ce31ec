import { useState } from 'react';

import { useChunk } from '../../src/content/contentQueries';
import { useLocale } from '../../src/i18n/useLocale';
import { getGrammarPicture } from '../../src/pictures/topicPictures';
import { GRAMMAR_INDEX_CHUNK_ID } from '../../src/practice/practiceChunks';
import { buildGrammarSourceId } from '../../src/practice/practicePlans';
import { getRowTint } from '../../src/ui/colors';
import ContentGate from '../../src/ui/ContentGate';
import Header from '../../src/ui/Header';
import ItemList from '../../src/ui/ItemList';
import Screen from '../../src/ui/Screen';
import ExamFilter, { ALL_EXAMS, filterByExam } from './ExamFilter';
import PracticeRow from './PracticeRow';

const GrammarScreen = ({ navigation }) => {
  const { t } = useLocale();
  const [exam, setExam] = useState(ALL_EXAMS);

  const renderItem = ({ item: { id, titleEn, titleBn }, index }) => (
    <PracticeRow
      sourceId={buildGrammarSourceId(id)}
      picture={getGrammarPicture(id)}
      tint={getRowTint(index)}
      title={titleEn}
      subtitle={titleBn}
      onPress={() => navigation.navigate('GrammarTopic', { topicId: id })}
    />
  );

  return (
    <Screen isScrollable={false} header={<Header title={t('features.grammar')} />}>
      <ExamFilter exam={exam} onSelect={setExam} />
      <ContentGate
        query={useChunk(GRAMMAR_INDEX_CHUNK_ID)}
        select={(topics) =>
          filterByExam(topics, exam).sort((first, second) => first.order - second.order)
        }
      >
        {(topics) => <ItemList data={topics} renderItem={renderItem} />}
      </ContentGate>
    </Screen>
  );
};

export default GrammarScreen;
