import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import Card from './Card';
import { useTheme } from './theme';

/** One card whose `children`, usually ListRows with `isFlat`, are separated by lines. */
const RowGroup = ({ children }) => {
  const dividerStyle = [styles.divider, { backgroundColor: useTheme().colors.divider }];
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View style={dividerStyle} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  group: { padding: 0, gap: 0, overflow: 'hidden' },
  divider: { height: 2 },
});

export default RowGroup;
