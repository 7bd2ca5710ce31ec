import { View } from 'react-native';

const Row = ({ gap = 8, isWrapping, isSpread, style, ...props }) => (
  <View
    style={[
      { flexDirection: 'row', alignItems: 'center', gap },
      isWrapping && { flexWrap: 'wrap' },
      isSpread && { justifyContent: 'space-between' },
      style,
    ]}
    {...props}
  />
);

export default Row;
