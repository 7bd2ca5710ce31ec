import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useChunk } from '../../src/content/contentQueries';
import { QUESTIONS_CHUNK_ID } from '../../src/speaking/speakingChunks';
import { QUESTIONS_PROGRESS_KEY, selectDoneIds } from '../../src/speaking/speakingSlices';
import ContentGate from '../../src/ui/ContentGate';
import Header from '../../src/ui/Header';
import Icon from '../../src/ui/Icon';
import ItemList from '../../src/ui/ItemList';
import ListRow from '../../src/ui/ListRow';
import Screen from '../../src/ui/Screen';
import SegmentedControl from '../../src/ui/SegmentedControl';
import AudioDownloadRow from './AudioDownloadRow';

const GROUPS = ['interview', 'everyday'];

const SpeakingQuestionsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [group, setGroup] = useState(GROUPS[0]);
  const doneIds = useSelector((state) => selectDoneIds(state, QUESTIONS_PROGRESS_KEY));

  const renderQuestion = ({ item: question }) => (
    <ListRow
      title={question.questionEn}
      subtitle={question.questionBn}
      trailing={
        doneIds.includes(question.id) ? <Icon name="checkmark-circle" color="success" /> : undefined
      }
      onPress={() => navigation.navigate('SpeakFreely', { question })}
    />
  );

  return (
    <Screen isScrollable={false} header={<Header title={t('speakFreely.title')} />}>
      <SegmentedControl
        options={GROUPS.map((value) => ({ value, label: t(`speakFreely.groups.${value}`) }))}
        selectedValue={group}
        onSelect={setGroup}
      />
      <ContentGate
        query={useChunk(QUESTIONS_CHUNK_ID)}
        select={(questions) => questions.filter((question) => question.group === group)}
      >
        {(questions) => (
          <ItemList
            key={group}
            data={questions}
            ListHeaderComponent={<AudioDownloadRow items={questions} />}
            renderItem={renderQuestion}
          />
        )}
      </ContentGate>
    </Screen>
  );
};

export default SpeakingQuestionsScreen;
