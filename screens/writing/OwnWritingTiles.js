import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Column from '../../src/ui/Column';
import Row from '../../src/ui/Row';
import SectionTitle from '../../src/ui/SectionTitle';
import TintedTile from '../../src/ui/TintedTile';
import { buildEditorRoute } from '../../src/writing/assignments';
import { selectDrafts } from '../../src/writing/draftsSlice';

/** The ways into the learner's own writing, above the model answers. */
const OwnWritingTiles = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draftCount = useSelector(selectDrafts).length;
  return (
    <Column gap={8}>
      <Row style={styles.tiles}>
        <TintedTile
          tint="yellow"
          picture="pencil"
          title={t('writing.blankPage')}
          subtitle={t('writing.blankPageHint')}
          onPress={() => navigation.navigate(...buildEditorRoute())}
        />
        <TintedTile
          tint="teal"
          picture="books"
          title={t('writing.drafts.title')}
          subtitle={t('writing.drafts.count', { count: draftCount })}
          onPress={() => navigation.navigate('WritingDrafts')}
        />
      </Row>
      <SectionTitle title={t('writing.modelAnswers')} />
    </Column>
  );
};

const styles = StyleSheet.create({ tiles: { alignItems: 'stretch' } });

export default OwnWritingTiles;
