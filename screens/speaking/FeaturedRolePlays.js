import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { findCurrentUnitId } from '../../src/course/courseRules';
import { useLocale } from '../../src/i18n/useLocale';
import { selectResults } from '../../src/progress/progressSelectors';
import { buildRolePlayChunkId } from '../../src/speaking/speakingChunks';
import AppText from '../../src/ui/AppText';
import RaisedPressable from '../../src/ui/RaisedPressable';
import Row from '../../src/ui/Row';
import { useTheme } from '../../src/ui/theme';
import CastRow from './CastRow';

const BACKGROUNDS = ['violetTint', 'tealTint'];

/** The role-plays of the learner's unit and the next, or the last two. */
const FeaturedRolePlays = ({ summaries }) => {
  const { getLocalisedField } = useLocale();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const unitId = useSelector((state) => findCurrentUnitId(selectResults(state)));
  const earlierCount = summaries.filter((summary) => summary.unitId < unitId).length;
  return (
    <Row gap={10} style={styles.row}>
      {summaries
        .slice(0, earlierCount + BACKGROUNDS.length)
        .slice(-BACKGROUNDS.length)
        .map((summary, index) => (
          <RaisedPressable
            key={summary.id}
            onPress={() =>
              navigation.navigate('RolePlay', { chunkId: buildRolePlayChunkId(summary.id) })
            }
            style={styles.card}
          >
            <CastRow
              casts={summary.casts}
              style={[styles.cast, { backgroundColor: colors[BACKGROUNDS[index]] }]}
            />
            <AppText variant="captionBold" isCentered style={styles.title}>
              {getLocalisedField(summary, 'title')}
            </AppText>
          </RaisedPressable>
        ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  card: { flex: 1, justifyContent: 'flex-start', overflow: 'hidden' },
  cast: { height: 88, paddingTop: 6, paddingHorizontal: 4 },
  title: { padding: 8 },
});

export default FeaturedRolePlays;
