import { useTranslation } from 'react-i18next';

import { findClipUrl } from '../../src/speaking/speakingChunks';
import SpeakerButton from '../../src/speech/SpeakerButton';
import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Row from '../../src/ui/Row';

const SampleAnswerCard = ({ question, isRecording }) => {
  const { t } = useTranslation();
  const { sampleEn, sampleBn } = question;
  return (
    <Card color="card">
      <Row isSpread>
        <AppText role="heading" variant="captionBold" color="accent">
          {t('speakFreely.sample')}
        </AppText>
        <SpeakerButton
          text={sampleEn}
          audioUrl={findClipUrl(question, sampleEn)}
          isDisabled={isRecording}
        />
      </Row>
      <AppText>{sampleEn}</AppText>
      <AppText variant="caption" color="textSecondary">
        {sampleBn}
      </AppText>
    </Card>
  );
};

export default SampleAnswerCard;
