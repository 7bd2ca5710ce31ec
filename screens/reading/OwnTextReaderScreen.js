import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectOwnText } from '../../src/reading/ownTextSlice';
import { buildTextBlocks } from '../../src/reading/textBlocks';
import { useSentencePlayback } from '../../src/reading/useSentencePlayback';
import AppText from '../../src/ui/AppText';
import Header from '../../src/ui/Header';
import Screen from '../../src/ui/Screen';
import SegmentedControl from '../../src/ui/SegmentedControl';
import DictionaryGate from '../dictionary/DictionaryGate';
import HardWordList from './HardWordList';
import PlayButton from './PlayButton';
import TextReader from './TextReader';

const TABS = ['text', 'words'];

const OwnTextReader = ({ text }) => {
  const { t } = useTranslation();
  const [tab, setTab] = useState('text');
  const blocks = useMemo(() => buildTextBlocks(text), [text]);
  const playback = useSentencePlayback(blocks, { isLocalOnly: true });
  const hint = (
    <AppText variant="caption" color="textSecondary">
      {t('reading.tapHint')}
    </AppText>
  );
  return (
    <Screen
      isScrollable={false}
      header={
        <Header title={t('reading.own.title')}>
          <PlayButton playback={playback} />
        </Header>
      }
    >
      <SegmentedControl
        options={TABS.map((value) => ({ value, label: t(`reading.own.tabs.${value}`) }))}
        selectedValue={tab}
        onSelect={setTab}
      />
      {tab === 'text' ? (
        <TextReader isOwnText blocks={blocks} playingIndex={playback.playingIndex} header={hint} />
      ) : (
        <DictionaryGate>
          {(dictionary) => <HardWordList dictionary={dictionary} blocks={blocks} />}
        </DictionaryGate>
      )}
    </Screen>
  );
};

/** Another app can share a new text while this screen is open, which starts it afresh. */
const OwnTextReaderScreen = () => {
  const text = useSelector(selectOwnText);
  return <OwnTextReader key={text} text={text} />;
};

export default OwnTextReaderScreen;
