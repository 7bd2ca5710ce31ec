import { StyleSheet } from 'react-native';

import AppText from './AppText';
import Column from './Column';
import Icon from './Icon';
import IconTile from './IconTile';
import RaisedPressable from './RaisedPressable';

/** A pressable row. `trailing` replaces the chevron; null removes it. */
const ListRow = ({ icon, color = 'dictionary', title, subtitle, trailing, ...props }) => (
  <RaisedPressable style={[styles.row, props.disabled && styles.disabled]} {...props}>
    {icon && <IconTile icon={icon} color={color} />}
    <Column isFilling>
      <AppText variant="label">{title}</AppText>
      {Boolean(subtitle) && (
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      )}
    </Column>
    {trailing === undefined ? (
      <Icon name="chevron-forward" size={20} color="textSecondary" />
    ) : (
      trailing
    )}
  </RaisedPressable>
);

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  disabled: { opacity: 0.6 },
});

export default ListRow;
