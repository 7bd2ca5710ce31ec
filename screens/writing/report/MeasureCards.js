import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../src/ui/AppText';
import Column from '../../../src/ui/Column';
import Icon from '../../../src/ui/Icon';
import PictureTile from '../../../src/ui/PictureTile';
import Row from '../../../src/ui/Row';
import RowGroup from '../../../src/ui/RowGroup';
import Tag from '../../../src/ui/Tag';
import { getTargetWordCount } from '../../../src/writing/assignments';
import { findFormatParts } from '../../../src/writing/formatParts';
import { countWords, listLinkingWords, listRepeatedWords } from '../../../src/writing/measures';
import WordCountBar from '../WordCountBar';

const Measure = ({ picture, tint, title, children }) => (
  <Row gap={12} style={styles.measure}>
    <PictureTile picture={picture} tint={tint} size={40} />
    <Column isFilling gap={4}>
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      {children}
    </Column>
  </Row>
);

const FormatPart = ({ name, isFound }) => {
  const { t } = useTranslation();
  const part = t(`writing.parts.${name}`);
  return (
    <Row gap={6}>
      <Icon
        name={isFound ? 'checkmark-circle' : 'help-circle'}
        size={18}
        color={isFound ? 'success' : 'accent'}
      />
      <AppText variant="caption">
        {isFound ? part : t('writing.report.partNotFound', { part })}
      </AppText>
    </Row>
  );
};

const TagList = ({ labels, emptyMessage, fill }) =>
  labels.length === 0 ? (
    <AppText variant="caption" color="textSecondary">
      {emptyMessage}
    </AppText>
  ) : (
    <Row gap={6} isWrapping>
      {labels.map((label) => (
        <Tag key={label} label={label} fill={fill} color="text" />
      ))}
    </Row>
  );

const MeasureCards = ({ text, assignment }) => {
  const { t } = useTranslation();
  const parts = findFormatParts(text, assignment);
  const repeatLabels = listRepeatedWords(text, assignment.title).map((repeat) =>
    t('writing.report.repeat', repeat),
  );
  return (
    <RowGroup>
      <Measure picture="input-numbers" tint="blue" title={t('writing.report.length')}>
        <WordCountBar
          wordCount={countWords(text)}
          targetWordCount={getTargetWordCount(assignment)}
        />
      </Measure>
      {parts.length > 0 && (
        <Measure picture="puzzle-piece" tint="green" title={t('writing.report.format')}>
          {parts.map((part) => (
            <FormatPart key={part.name} {...part} />
          ))}
        </Measure>
      )}
      <Measure picture="link" tint="violet" title={t('writing.report.linkingWords')}>
        <TagList
          labels={listLinkingWords(text)}
          fill="violetTint"
          emptyMessage={t('writing.report.noLinkingWords')}
        />
      </Measure>
      <Measure
        picture="counterclockwise-arrows-button"
        tint="yellow"
        title={t('writing.report.repeatedWords')}
      >
        <TagList
          labels={repeatLabels}
          fill="yellowTint"
          emptyMessage={t('writing.report.noRepeatedWords')}
        />
      </Measure>
    </RowGroup>
  );
};

const styles = StyleSheet.create({ measure: { alignItems: 'flex-start', padding: 12 } });

export default MeasureCards;
