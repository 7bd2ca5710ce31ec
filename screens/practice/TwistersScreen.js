import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useChunk } from '../../src/content/contentQueries';
import { getTwisterPicture } from '../../src/pictures/topicPictures';
import { TWISTERS_CHUNK_ID } from '../../src/practice/practiceChunks';
import { getRowTint } from '../../src/ui/colors';
import ContentGate from '../../src/ui/ContentGate';
import Header from '../../src/ui/Header';
import ItemList from '../../src/ui/ItemList';
import ListRow from '../../src/ui/ListRow';
import Screen from '../../src/ui/Screen';
import LevelFilter from './LevelFilter';

const TwistersScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [level, setLevel] = useState(1);

  const renderItem = ({ item: twister, index }) => (
    <ListRow
      picture={getTwisterPicture(twister.id)}
      tint={getRowTint(index)}
      title={twister.lines[0].replace(/[,.;:]$/, '')}
      subtitle={`${twister.sound} · ${t('twisters.lineCount', { count: twister.lines.length })}`}
      onPress={() => navigation.navigate('TwisterPractice', { twister })}
    />
  );

  return (
    <Screen isScrollable={false} header={<Header title={t('twisters.title')} />}>
      <LevelFilter level={level} onSelect={setLevel} />
      <ContentGate
        query={useChunk(TWISTERS_CHUNK_ID)}
        select={(twisters) => twisters.filter((twister) => twister.level === level)}
      >
        {(twisters) => <ItemList data={twisters} renderItem={renderItem} />}
      </ContentGate>
    </Screen>
  );
};

export default TwistersScreen;
