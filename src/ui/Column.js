import { View } from 'react-native';

const Column = ({ gap = 0, isFilling, isCentered, style, ...props }) => (
  <View
    style={[{ gap }, isFilling && { flex: 1 }, isCentered && { alignItems: 'center' }, style]}
    {...props}
  />
);

export default Column;
