import { StyleSheet } from 'react-native';

import { useBadges } from '../../src/badges/useBadges';
import AppText from '../../src/ui/AppText';
import BadgeEmblem from '../../src/ui/artwork/BadgeEmblem';
import Column from '../../src/ui/Column';
import Row from '../../src/ui/Row';

const PREVIEW_COUNT = 4;

const BadgePreview = () => (
  <Row gap={4} style={styles.row}>
    {useBadges()
      .slice(0, PREVIEW_COUNT)
      .map(({ id, metric, tier, isEarned, name }) => (
        <Column key={id} gap={4} isFilling isCentered accessible>
          <BadgeEmblem family={metric} tier={tier} size={64} isLocked={!isEarned} />
          <AppText
            variant="caption"
            color={isEarned ? 'text' : 'textSecondary'}
            isCentered
            maxFontSizeMultiplier={1.2}
          >
            {name}
          </AppText>
        </Column>
      ))}
  </Row>
);

const styles = StyleSheet.create({ row: { alignItems: 'flex-start', paddingBottom: 6 } });

export default BadgePreview;
