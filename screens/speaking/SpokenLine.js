import { useTranslation } from 'react-i18next';

import AppText from '../../src/ui/AppText';
import LanguagePackRow from './LanguagePackRow';
import LineCard from './LineCard';
import PlaybackCard from './PlaybackCard';
import SoundTipCard from './SoundTipCard';

/** A line, its model, and what became of the learner's attempt. `attempt` comes from useLineAttempt. */
const SpokenLine = ({
  line,
  model,
  attempt: { recording, alignment },
  playback,
  hasMarks = true,
}) => {
  const { t } = useTranslation();
  const { status, transcript, isLanguageMissing, downloadLanguage } = recording;
  return (
    <>
      <LineCard line={line} marks={hasMarks ? alignment?.marks : undefined} />
      {alignment && !alignment.isComplete && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('sayIt.transcript', { transcript })}
        </AppText>
      )}
      <PlaybackCard model={model} recording={recording} playback={playback} />
      {alignment?.substitution && <SoundTipCard sound={alignment.substitution.sound} />}
      {status === 'recorded' && isLanguageMissing && (
        <LanguagePackRow onDownload={downloadLanguage} />
      )}
    </>
  );
};

export default SpokenLine;
