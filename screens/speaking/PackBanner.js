import { StyleSheet } from 'react-native';

import AppText from '../../src/ui/AppText';
import Column from '../../src/ui/Column';
import Icon from '../../src/ui/Icon';
import ProgressBar from '../../src/ui/ProgressBar';
import RaisedPressable from '../../src/ui/RaisedPressable';
import Row from '../../src/ui/Row';
import SceneCard from '../../src/ui/SceneCard';
import CastRow from './CastRow';

/** A pack's scene and cast, above its progress and the button that continues it. */
const PackBanner = ({ title, scene, casts, progress, actionLabel, onPress }) => (
  <SceneCard
    sectionNumber={scene}
    aspectRatio={2.5}
    overlay={<CastRow casts={casts} style={styles.cast} />}
  >
    <Row gap={12}>
      <Column gap={6} isFilling>
        <Row isSpread isWrapping gap={2}>
          <AppText variant="label" color="onBanner">
            {title}
          </AppText>
          <AppText variant="caption" color="onBannerSecondary">
            {progress.label}
          </AppText>
        </Row>
        <ProgressBar
          progress={progress.fraction}
          label={progress.label}
          height={10}
          color="highlight"
          trackColor="bannerRaised"
        />
      </Column>
      <RaisedPressable
        tone="highlight"
        aria-label={actionLabel}
        onPress={onPress}
        style={styles.button}
      >
        <Icon name="play" size={24} color="onHighlight" />
      </RaisedPressable>
    </Row>
  </SceneCard>
);

const styles = StyleSheet.create({
  cast: { position: 'absolute', top: '24%', bottom: 0, left: 8, width: '54%' },
  button: { width: 54, height: 54, borderRadius: 27, alignItems: 'center', paddingLeft: 3 },
});

export default PackBanner;
