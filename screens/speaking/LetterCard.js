import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';
import { getRowTint } from '../../src/ui/colors';
import Column from '../../src/ui/Column';
import Row from '../../src/ui/Row';
import { useTheme } from '../../src/ui/theme';

const LargeText = ({ style, ...props }) => (
  <AppText variant="display" isCentered maxFontSizeMultiplier={1} style={style} {...props} />
);

const Letter = ({ textEn, pronunciationBn, parts }) => {
  const { t } = useTranslation();
  const shapes = { upperCase: textEn, lowerCase: textEn.toLowerCase() };
  return (
    <>
      <Row gap={32}>
        {Object.entries(shapes).map(([name, shape]) => (
          <Column key={name} isCentered>
            <LargeText color="primary" style={styles.letter}>
              {shape}
            </LargeText>
            <AppText variant="caption" color="textSecondary">
              {t(`letters.${name}`)}
            </AppText>
          </Column>
        ))}
      </Row>
      <AppText variant="heading" isCentered>
        {t('letters.nameAndSound', { pronunciationBn, soundBn: parts[0].soundBn })}
      </AppText>
    </>
  );
};

const Pronunciation = ({ children }) => (
  <AppText variant="heading" isCentered>
    {children}
  </AppText>
);

const Blend = ({ textEn, pronunciationBn, parts }) => (
  <>
    <Row gap={6} isWrapping style={styles.parts}>
      {parts.map(({ letters, soundBn }, index) => (
        <Card key={index} color={`${getRowTint(index)}Tint`} style={styles.part}>
          <LargeText>{letters}</LargeText>
          <AppText variant="label">{soundBn}</AppText>
        </Card>
      ))}
    </Row>
    <LargeText color="primary" style={styles.word}>
      {textEn}
    </LargeText>
    <Pronunciation>{pronunciationBn}</Pronunciation>
  </>
);

const Sign = ({ textEn, pronunciationBn }) => (
  <>
    <Card color="banner" style={styles.sign}>
      <View style={[styles.signFrame, { borderColor: useTheme().colors.onBanner }]}>
        <LargeText color="onBanner" style={styles.signText}>
          {textEn}
        </LargeText>
      </View>
    </Card>
    <Pronunciation>{pronunciationBn}</Pronunciation>
  </>
);

const FormField = ({ textEn, pronunciationBn }) => (
  <>
    <Card style={styles.form}>
      <AppText variant="title">{textEn}:</AppText>
      <View style={[styles.formBox, { borderColor: useTheme().colors.textSecondary }]} />
    </Card>
    <Pronunciation>{pronunciationBn}</Pronunciation>
  </>
);

const COMPONENTS_BY_TYPE = { letter: Letter, blend: Blend, sign: Sign, form: FormField };

/** A card of a letters lesson, drawn as the learner will meet it. `children` are its controls. */
const LetterCard = ({ card, children }) => {
  const Content = COMPONENTS_BY_TYPE[card.type] ?? Sign;
  return (
    <Card color="card" style={styles.card}>
      <Content {...card} />
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12 },
  letter: { fontSize: 96, lineHeight: 112 },
  word: { fontSize: 48, lineHeight: 60 },
  parts: { justifyContent: 'center' },
  part: { alignItems: 'center', gap: 0, minWidth: 54, padding: 8 },
  sign: { alignSelf: 'stretch', padding: 4 },
  signFrame: { borderWidth: 3, borderRadius: 12, paddingVertical: 28, paddingHorizontal: 4 },
  signText: { fontSize: 28, lineHeight: 38 },
  form: { alignSelf: 'stretch', borderRadius: 6 },
  formBox: { height: 44, borderWidth: 1.5, borderStyle: 'dashed', borderRadius: 4 },
});

export default LetterCard;
