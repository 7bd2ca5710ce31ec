import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useChunk } from '../../src/content/contentQueries';
import { getListeningPicture } from '../../src/pictures/topicPictures';
import { useStartQuiz } from '../../src/player/useStartQuiz';
import { LISTENING_CHUNK_ID } from '../../src/practice/practiceChunks';
import { buildListeningPlan, buildListeningSourceId } from '../../src/practice/practicePlans';
import { getRowTint } from '../../src/ui/colors';
import ContentGate from '../../src/ui/ContentGate';
import Header from '../../src/ui/Header';
import ListRow from '../../src/ui/ListRow';
import Screen from '../../src/ui/Screen';
import ClipDownloadRow from './ClipDownloadRow';
import LevelFilter from './LevelFilter';
import PracticeRow from './PracticeRow';

const CONTRAST_EXAMPLES = {
  'f-p': 'fan, pan · thirteen, thirty',
  'v-b': 'vest, best · vote, boat',
  's-sh': 'see, she · sip, ship',
  'vowel-length': 'ship, sheep · walk, walked',
  'z-j': 'zest, jest · buzz, budge',
  clusters: 'state, estate · sport, support',
  'th-vowels': 'thin, tin · pen, pan',
  'w-stress': 'wet, vet · plum, plumber',
};

/** With the `contrast` param, it lists that set alone. */
const ListeningScreen = ({ navigation, route }) => {
  const onlyContrast = route.params?.contrast;
  const { t } = useTranslation();
  const startQuiz = useStartQuiz();
  const [level, setLevel] = useState(1);

  const renderSets = (levelItems) => (
    <>
      <ClipDownloadRow key={level} items={levelItems} />
      {Object.entries(CONTRAST_EXAMPLES).map(([contrast, examples], index) => {
        const items = levelItems.filter((item) => item.contrast === contrast);
        return (
          items.length > 0 && (
            <PracticeRow
              key={contrast}
              sourceId={buildListeningSourceId(contrast, level)}
              picture={getListeningPicture(contrast)}
              tint={getRowTint(index)}
              title={t(`listening.contrasts.${contrast}`)}
              subtitle={examples}
              onPress={() => startQuiz(buildListeningPlan(items))}
            />
          )
        );
      })}
    </>
  );

  return (
    <Screen gap={8} header={<Header title={t('features.listening')} />}>
      <LevelFilter level={level} onSelect={setLevel} />
      <ContentGate
        query={useChunk(LISTENING_CHUNK_ID)}
        select={(items) =>
          items.filter(
            (item) => item.level === level && (!onlyContrast || item.contrast === onlyContrast),
          )
        }
      >
        {renderSets}
      </ContentGate>
      {!onlyContrast && (
        <ListRow
          picture="headphone"
          tint="green"
          title={t('reading.longListening')}
          onPress={() => navigation.navigate('Readings', { mode: 'listen' })}
        />
      )}
    </Screen>
  );
};

export default ListeningScreen;
