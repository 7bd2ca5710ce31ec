import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReveal } from './useScrollArea';

/** A field with its prompt. Both are kept in sight above the keyboard while the field has the focus. */
const FieldGroup = ({ children }) => {
  const [hasFocus, setHasFocus] = useState(false);
  const viewRef = useReveal(hasFocus, 'bottom');
  return (
    <View
      ref={viewRef}
      collapsable={false}
      onFocus={() => setHasFocus(true)}
      onBlur={() => setHasFocus(false)}
      style={styles.group}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({ group: { gap: 4 } });

export default FieldGroup;
