import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { stripMarkdown } from '../../utils/text';
import AppText from './AppText';
import Card from './Card';
import MarkdownText from './MarkdownText';
import Row from './Row';
import SpeakerButton from './SpeakerButton';
import TextButton from './TextButton';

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
        <SpeakerButton text={stripMarkdown(markdown)} />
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
