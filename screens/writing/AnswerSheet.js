import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import Column from '../../src/ui/Column';
import Row from '../../src/ui/Row';
import TappableWords from '../../src/ui/TappableWords';
import { useTheme } from '../../src/ui/theme';

// A speaker's name, "Subject:" or a CV field at the start of a line.
const LINE_LABEL_PATTERN = /^([A-Z][\w.'’ ]{0,22}:)?(.*)$/;

const splitBlocks = (text) =>
  text
    .trim()
    .split(/\n{2,}/)
    .map((block) => block.split('\n'));

/** `translation` has the same blocks and lines as `text`. */
const TextBlocks = ({ text, translation, textScale }) => {
  const sizeStyle = { fontSize: 16 * textScale, lineHeight: 26 * textScale };
  const translationStyle = [
    styles.translation,
    { fontSize: 14 * textScale, lineHeight: 23 * textScale, borderColor: useTheme().colors.steel },
  ];
  const translatedBlocks = translation ? splitBlocks(translation) : [];

  const renderLine = (line) => {
    const [, label, rest] = line.match(LINE_LABEL_PATTERN);
    return (
      <AppText style={sizeStyle}>
        {Boolean(label) && (
          <AppText variant="label" style={sizeStyle}>
            {label}
          </AppText>
        )}
        <TappableWords text={rest} />
      </AppText>
    );
  };

  return splitBlocks(text).map((lines, blockIndex) => (
    <Column key={blockIndex} gap={2}>
      {lines.map((line, lineIndex) => (
        <Fragment key={lineIndex}>
          {renderLine(line)}
          {translatedBlocks[blockIndex] && (
            <AppText color="textSecondary" style={translationStyle}>
              {translatedBlocks[blockIndex][lineIndex]}
            </AppText>
          )}
        </Fragment>
      ))}
    </Column>
  ));
};

const Envelope = ({ from, to }) => {
  const borderStyle = { borderColor: useTheme().colors.textSecondary };
  return (
    <Column style={[styles.envelope, borderStyle]}>
      <AppText variant="caption" color="textSecondary" style={[styles.stamp, borderStyle]}>
        Stamp
      </AppText>
      <Row style={styles.addresses}>
        {[
          ['From', from],
          ['To', to],
        ].map(([label, address]) => (
          <Column key={label} isFilling>
            <AppText variant="captionBold">{label}</AppText>
            <AppText variant="caption">{address}</AppText>
          </Column>
        ))}
      </Row>
    </Column>
  );
};

/** A model answer laid out as on the exam paper, whose own labels stay in English. */
const AnswerSheet = ({
  answer: { title, titleBn, bodyEn, bodyBn, envelope, cvEn },
  textScale,
  isTranslated,
}) => (
  <Card style={styles.sheet}>
    <Column>
      <AppText role="heading" variant="headword" color="primary" isCentered>
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {titleBn}
      </AppText>
    </Column>
    <TextBlocks text={bodyEn} translation={isTranslated && bodyBn} textScale={textScale} />
    {envelope && <Envelope {...envelope} />}
    {Boolean(cvEn) && (
      <>
        <AppText role="heading" variant="headword" color="primary" isCentered>
          Curriculum Vitae
        </AppText>
        <TextBlocks text={cvEn} textScale={textScale} />
      </>
    )}
  </Card>
);

const styles = StyleSheet.create({
  sheet: { gap: 14, padding: 16 },
  translation: { marginBottom: 4, paddingLeft: 8, borderLeftWidth: 3 },
  envelope: { padding: 10, borderWidth: 1 },
  stamp: { alignSelf: 'flex-end', padding: 6, borderWidth: 1, borderStyle: 'dashed' },
  addresses: { alignItems: 'flex-start' },
});

export default AnswerSheet;
