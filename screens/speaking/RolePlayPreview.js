import { StyleSheet } from 'react-native';

import { useLocale } from '../../src/i18n/useLocale';
import ReportButton from '../../src/reports/ReportButton';
import { buildRoundId, getRoleName, ROUNDS } from '../../src/speaking/rolePlay';
import { usePlayback } from '../../src/speech/usePlayback';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import Header from '../../src/ui/Header';
import Row from '../../src/ui/Row';
import Screen from '../../src/ui/Screen';
import SectionTitle from '../../src/ui/SectionTitle';
import SegmentedControl from '../../src/ui/SegmentedControl';
import AudioDownloadRow from './AudioDownloadRow';
import LineBubble from './LineBubble';
import RolePlayStage from './RolePlayStage';

/** The whole dialogue to read and hear, and the choice of role and round. */
const RolePlayPreview = ({
  play,
  speaker,
  round,
  doneIds,
  onSelectSpeaker,
  onSelectRound,
  onStart,
}) => {
  const { item, kind, scene, lines } = play;
  const { t, language, getLocalisedField } = useLocale();
  const playback = usePlayback();
  const { roles, situationBn } = item.dialogue;
  const playingLine = lines[playback.playingKey];

  return (
    <Screen
      gap={10}
      header={
        <Header title={getLocalisedField(item, 'title')}>
          <ReportButton targetType={kind} targetId={item.id} />
        </Header>
      }
      footer={
        <Row style={styles.buttons}>
          <Button
            tone="plain"
            icon={playingLine ? 'stop' : 'volume-high'}
            label={t(playingLine ? 'recording.stop' : 'rolePlay.listen')}
            style={styles.button}
            onPress={
              playingLine
                ? playback.stop
                : () => playback.play(lines.map(({ utterance }) => utterance))
            }
          />
          <Button label={t('common.start')} style={styles.button} onPress={onStart} />
        </Row>
      }
    >
      <RolePlayStage
        scene={scene}
        roles={roles}
        ownSpeaker={speaker}
        activeSpeaker={playingLine?.speaker}
      />
      {playingLine ? (
        <LineBubble
          line={playingLine}
          isOwn={playingLine.speaker === speaker}
          hasMeaning
          playback={playback}
        />
      ) : (
        <AppText>{situationBn}</AppText>
      )}
      <AppText variant="label">{t('rolePlay.chooseRole')}</AppText>
      <SegmentedControl
        options={roles.map((role) => ({ value: role.speaker, label: getRoleName(role, language) }))}
        selectedValue={speaker}
        onSelect={onSelectSpeaker}
      />
      <AppText variant="label">{t(`rolePlay.instructions.${round}`)}</AppText>
      <SegmentedControl
        options={ROUNDS.map((value, index) => ({
          value,
          label: t('rolePlay.round', { number: index + 1 }),
          icon: doneIds.includes(buildRoundId(speaker, value)) ? 'checkmark-circle' : undefined,
        }))}
        selectedValue={round}
        onSelect={onSelectRound}
      />
      <AudioDownloadRow items={[item]} />
      <SectionTitle title={t('rolePlay.dialogue')} />
      {lines.map((line, index) => (
        <LineBubble
          key={index}
          line={line}
          isOwn={line.speaker === speaker}
          hasMeaning
          playback={playback}
        />
      ))}
    </Screen>
  );
};

const styles = StyleSheet.create({
  buttons: { alignItems: 'stretch' },
  button: { flex: 1, paddingHorizontal: 6 },
});

export default RolePlayPreview;
