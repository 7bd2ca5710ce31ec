import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useTwisterRun } from '../../src/practice/useTwisterRun';
import { useTwisterXp } from '../../src/practice/useTwisterXp';
import { updateDevice } from '../../src/settings/deviceSlice';
import SayItButton from '../../src/speaking/SayItButton';
import SpeakerButton from '../../src/speech/SpeakerButton';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import Confetti from '../../src/ui/Confetti';
import Header from '../../src/ui/Header';
import IconButton from '../../src/ui/IconButton';
import MessageView from '../../src/ui/MessageView';
import Notice from '../../src/ui/Notice';
import Row from '../../src/ui/Row';
import Screen from '../../src/ui/Screen';
import SegmentBar from '../../src/ui/SegmentBar';
import Stepper from '../../src/ui/Stepper';
import Tag from '../../src/ui/Tag';
import { useIsCompact } from '../../src/ui/useIsCompact';
import CountdownRing from './CountdownRing';

const TwisterPracticeScreen = ({ route }) => {
  const { t } = useTranslation();
  const { id, lines, sound, tipBn } = route.params.twister;
  const dispatch = useDispatch();
  const lineSeconds = useSelector((state) => state.device.twisterLineSeconds);
  const run = useTwisterRun(lines.length, lineSeconds);
  const { status, lineIndex, remainingSeconds, toggleRun, restartRun } = run;
  const isCompact = useIsCompact();
  useTwisterXp(id, run);
  const header = (
    <Header title={t('twisters.title')}>
      <Tag label={sound} />
      <SayItButton
        lines={lines.map((textEn) => ({ textEn }))}
        fill={null}
        isDisabled={status === 'running'}
      />
    </Header>
  );

  const speedCard = (
    <Card style={styles.speed}>
      <AppText variant="captionBold">{t('twisters.perLine')}</AppText>
      <Stepper
        name={t('twisters.perLine')}
        valueLabel={t('twisters.seconds', { count: lineSeconds })}
        value={lineSeconds}
        minimum={3}
        maximum={10}
        onChange={(twisterLineSeconds) => dispatch(updateDevice({ twisterLineSeconds }))}
      />
    </Card>
  );

  if (status === 'finished') {
    return (
      <Screen
        header={header}
        footer={
          <>
            {speedCard}
            <Button label={t('twisters.restart')} onPress={restartRun} />
          </>
        }
        overlay={<Confetti />}
      >
        <MessageView
          pose="speaking"
          title={t('twisters.finishedTitle')}
          message={t('twisters.finishedMessage', { xp: lines.length })}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header} footer={speedCard}>
      <SegmentBar segmentCount={lines.length} filledCount={lineIndex + 1} color="selectedBorder" />
      <Card color="card" style={[styles.line, isCompact && styles.compactLine]}>
        <AppText variant="caption" color="textSecondary">
          {t('twisters.linePosition', { number: lineIndex + 1, total: lines.length })}
        </AppText>
        <AppText
          variant="headword"
          color="primary"
          isCentered
          aria-live="polite"
          style={styles.lineText}
        >
          {lines[lineIndex]}
        </AppText>
      </Card>
      <Column gap={isCompact ? 8 : 16} isCentered style={styles.controls}>
        <CountdownRing remainingSeconds={remainingSeconds} totalSeconds={lineSeconds} />
        <Row gap={24}>
          <IconButton
            icon="refresh"
            color="primary"
            fill="primaryContainer"
            label={t('twisters.restart')}
            onPress={restartRun}
          />
          <IconButton
            icon={status === 'running' ? 'pause' : 'play'}
            size={72}
            color="onPrimary"
            fill="primary"
            label={t(status === 'running' ? 'twisters.pause' : 'common.start')}
            onPress={toggleRun}
          />
          <SpeakerButton text={lines[lineIndex]} />
        </Row>
      </Column>
      <Notice icon="bulb" message={tipBn} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  line: { minHeight: 176, alignItems: 'center', justifyContent: 'center' },
  compactLine: { minHeight: 136 },
  lineText: { fontSize: 24, lineHeight: 36 },
  controls: { flexGrow: 1, justifyContent: 'center' },
  speed: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 6,
    paddingRight: 6,
  },
});

export default TwisterPracticeScreen;
