import { StyleSheet, View } from 'react-native';
import { heightPercentageToDP } from 'react-native-responsive-screen';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../../src/ui/AppText';
import CastFigure from '../../../src/ui/artwork/CastFigure';
import Scene, { useSceneColors } from '../../../src/ui/artwork/Scene';
import Column from '../../../src/ui/Column';
import EntranceView from '../../../src/ui/EntranceView';
import Mascot from '../../../src/ui/Mascot';
import Picture from '../../../src/ui/Picture';
import { SCREEN_MARGIN, useTheme } from '../../../src/ui/theme';
import Sunburst from './Sunburst';

/**
 * The top of a celebration, edge to edge: rays in a `tint`, or the scene of `sectionNumber`, and two
 * of the `cast` beside a disc. The disc holds `centre`, or else the mascot in `pose`. `pictures` float around it.
 */
const CelebrationHero = ({
  title,
  subtitle,
  tint,
  sectionNumber,
  cast,
  expression = 'happy',
  pose = 'cheer',
  pictures = [],
  centre,
  isLarge,
}) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { skyColor, textColor } = useSceneColors(sectionNumber ?? 1);
  const discSize = heightPercentageToDP(isLarge ? 24 : 19);
  return (
    <View
      style={[styles.hero, { paddingTop: insets.top + SCREEN_MARGIN, backgroundColor: skyColor }]}
    >
      {!sectionNumber && <Sunburst tint={tint} />}
      <Column isCentered style={styles.titles}>
        <AppText
          role="heading"
          variant="title"
          color={sectionNumber ? textColor : 'text'}
          isCentered
        >
          {title}
        </AppText>
        <AppText color={sectionNumber ? textColor : 'textOnTint'} isCentered>
          {subtitle}
        </AppText>
      </Column>
      <View style={[styles.stage, { minHeight: discSize + 32 }]}>
        {sectionNumber ? (
          <Scene sectionNumber={sectionNumber} />
        ) : (
          <View style={[styles.hill, { backgroundColor: colors.lessonProgress }]} />
        )}
        <EntranceView offset={40} style={[styles.disc, { width: discSize, height: discSize }]}>
          <View style={[styles.discFill, { backgroundColor: colors.yellowPastel }]} />
          {centre ?? <Mascot pose={pose} size={discSize * 0.86} hasDisc={false} />}
          {pictures.map((picture, index) => (
            <EntranceView key={index} order={index + 3} style={PICTURE_POSITIONS[index]}>
              <Picture picture={picture} size={discSize * 0.3} />
            </EntranceView>
          ))}
        </EntranceView>
        {cast.map((name, index) => (
          <CastFigure
            key={name}
            name={name}
            expression={expression}
            height={heightPercentageToDP(isLarge ? 17 : 15)}
            style={[styles.figure, index === 0 ? { left: 4 } : { right: 4 }]}
          />
        ))}
      </View>
    </View>
  );
};

const PICTURE_POSITIONS = [
  { position: 'absolute', top: '-4%', left: '-26%' },
  { position: 'absolute', top: '-4%', right: '-26%' },
];

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    marginHorizontal: -SCREEN_MARGIN,
    marginTop: -4,
    borderBottomLeftRadius: 28,
    borderBottomRightRadius: 28,
    overflow: 'hidden',
  },
  titles: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 8,
  },
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end' },
  hill: {
    position: 'absolute',
    bottom: -60,
    width: 100,
    height: 100,
    borderRadius: 50,
    transform: [{ scaleX: 6 }],
  },
  disc: { alignItems: 'center', justifyContent: 'center', marginBottom: 22 },
  discFill: { position: 'absolute', inset: 0, borderRadius: 999 },
  figure: { position: 'absolute', bottom: 0 },
});

export default CelebrationHero;
