import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectIsMuted } from '../../src/speaking/speakingSlices';
import { useLineAttempt } from '../../src/speaking/useLineAttempt';
import { useAutoplay } from '../../src/speech/useAutoplay';
import { usePlayback } from '../../src/speech/usePlayback';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Column from '../../src/ui/Column';
import DoubleTapGuard from '../../src/ui/DoubleTapGuard';
import Screen from '../../src/ui/Screen';
import LineBubble from './LineBubble';
import RecordingControls from './RecordingControls';
import RolePlayStage from './RolePlayStage';
import SpokenLine from './SpokenLine';
import TurnCard from './TurnCard';

/** The others say `heardLines`, and then the learner says `ownLine`, which the last turn may lack. */
const RolePlayTurn = ({
  header,
  play,
  speaker,
  round,
  previousLine,
  heardLines,
  ownLine,
  onSpoken,
  onContinue,
}) => {
  const { t } = useTranslation();
  const playback = usePlayback();
  const attempt = useLineAttempt(ownLine?.textEn, onSpoken);
  const isMuted = useSelector(selectIsMuted);
  const scrollView = useRef(null);
  const turnOffset = useRef(0);
  const [isRevealed, setIsRevealed] = useState(false);
  const { recording, alignment } = attempt;
  const isTargetKnown = round === 'read' || isRevealed;
  const isAnswerShown = isRevealed || recording.status === 'recorded';
  useAutoplay(
    playback,
    heardLines.map(({ utterance }) => utterance),
  );

  const handleReveal = () => {
    setIsRevealed(true);
    playback.play([{ ...ownLine.utterance, key: 'model' }]);
  };

  const scrollToTurn = () => scrollView.current?.scrollTo({ y: turnOffset.current });

  const renderFooter = () => {
    if (!ownLine)
      return (
        <DoubleTapGuard>
          <Button label={t('sayIt.finish')} onPress={onContinue} />
        </DoubleTapGuard>
      );
    const sideAction = isRevealed
      ? { icon: 'play-skip-forward', label: t('sayIt.skip'), onPress: onContinue }
      : { icon: 'bulb', label: t('rolePlay.hearAnswer'), onPress: handleReveal };
    const isRevealNext = isMuted && !isRevealed;
    return (
      <RecordingControls
        recording={recording}
        sideAction={sideAction}
        continueLabel={isRevealNext ? sideAction.label : undefined}
        onContinue={isRevealNext ? handleReveal : onContinue}
      />
    );
  };

  // From memory there are many right answers, so the words of another one are not marked as missed.
  const renderAnswer = () => (
    <>
      {round !== 'read' && (
        <AppText
          variant="captionBold"
          color={alignment?.isComplete ? 'success' : 'textSecondary'}
          isCentered
        >
          {t(alignment?.isComplete ? 'sayIt.coaching.complete.text' : 'rolePlay.oneAnswer')}
        </AppText>
      )}
      <SpokenLine
        line={{ ...ownLine, meaningBn: ownLine.textBn }}
        model={ownLine.utterance}
        attempt={attempt}
        playback={playback}
        hasMarks={isTargetKnown || Boolean(alignment?.isComplete)}
      />
    </>
  );

  return (
    <Screen isScrollable={false} header={header} footer={renderFooter()}>
      <ScrollView
        ref={scrollView}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
        onContentSizeChange={scrollToTurn}
      >
        <RolePlayStage
          scene={play.scene}
          roles={play.item.dialogue.roles}
          ownSpeaker={speaker}
          activeSpeaker={play.lines[playback.playingKey]?.speaker ?? speaker}
        />
        {previousLine && (
          <LineBubble line={previousLine} isOwn isDisabled={recording.isBusy} playback={playback} />
        )}
        {heardLines.map((line) => (
          <LineBubble
            key={line.utterance.key}
            line={line}
            hasMeaning={round !== 'situation'}
            isDisabled={recording.isBusy}
            playback={playback}
          />
        ))}
        {ownLine && (
          <Column
            gap={10}
            onLayout={({ nativeEvent }) => {
              turnOffset.current = nativeEvent.layout.y;
              scrollToTurn();
            }}
          >
            {isAnswerShown ? renderAnswer() : <TurnCard line={ownLine} round={round} />}
          </Column>
        )}
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: 10, paddingBottom: 8 } });

export default RolePlayTurn;
