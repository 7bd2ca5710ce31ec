import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../ui/AppText';
import Card from '../ui/Card';
import MarkdownText from '../ui/MarkdownText';
import Row from '../ui/Row';
import TextButton from '../ui/TextButton';
import SpeakerButton from './SpeakerButton';
import { buildSpokenText } from './spokenText';

const PREVIEW_BLOCK_COUNT = 2;

/** With `isCollapsible`, only the first blocks show until the learner asks for the rest. */
const ExplanationCard = ({ title, markdown, isCollapsible }) => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(!isCollapsible);
  const preview = markdown
    .split(/\n{2,}/)
    .filter((block) => !block.startsWith('|'))
    .slice(0, PREVIEW_BLOCK_COUNT)
    .join('\n\n')
    .replace(/\n+#.*$/, '');
  return (
    <Card color="card">
      <Row isSpread>
        <AppText variant="captionBold" color="accent">
          {title}
        </AppText>
        <SpeakerButton text={buildSpokenText(markdown)} />
      </Row>
      <MarkdownText markdown={isExpanded ? markdown : preview} />
      {isCollapsible && (
        <TextButton
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isExpanded ? 'common.showLess' : 'common.readMore')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
};

export default ExplanationCard;
