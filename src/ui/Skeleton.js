import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from './Card';
import Column from './Column';
import { useTheme } from './theme';

const ROW_WIDTHS = ['70%', '50%', '80%', '60%', '45%', '75%'];

const Skeleton = ({ rowCount }) => {
  const { t } = useTranslation();
  const fill = { backgroundColor: useTheme().colors.border };
  return (
    <Column gap={12} accessible aria-busy aria-label={t('common.loading')}>
      {ROW_WIDTHS.slice(0, rowCount).map((width) => (
        <Card key={width} style={styles.row}>
          <View style={[styles.tile, fill]} />
          <Column gap={10} isFilling>
            <View style={[styles.line, fill, { width }]} />
            <View style={[styles.line, styles.shortLine, fill]} />
          </Column>
        </Card>
      ))}
    </Column>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  tile: { width: 42, height: 42, borderRadius: 13 },
  line: { height: 12, borderRadius: 6 },
  shortLine: { width: '35%' },
});

export default Skeleton;
