import { StyleSheet } from 'react-native';

import AppText from './AppText';
import Column from './Column';
import FlatPressable from './FlatPressable';
import Icon from './Icon';
import IconTile from './IconTile';
import PictureTile from './PictureTile';
import RaisedPressable from './RaisedPressable';

/**
 * A pressable row that starts with a `picture` in a `tint`, or an `icon` on `color`. `children` go
 * below the subtitle. `trailing` replaces the chevron; null removes it. `isFlat` is for a RowGroup.
 */
const ListRow = ({
  picture,
  tint,
  icon,
  color = 'dictionary',
  title,
  subtitle,
  trailing,
  isFlat,
  children,
  ...props
}) => {
  const Container = isFlat ? FlatPressable : RaisedPressable;
  return (
    <Container style={[styles.row, props.disabled && styles.disabled]} {...props}>
      {picture && <PictureTile picture={picture} tint={tint} />}
      {icon && <IconTile icon={icon} color={color} />}
      <Column isFilling>
        <AppText variant="label">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {children}
      </Column>
      {trailing === undefined ? (
        <Icon name="chevron-forward" size={20} color="textSecondary" />
      ) : (
        trailing
      )}
    </Container>
  );
};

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
