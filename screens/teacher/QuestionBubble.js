import { StyleSheet } from 'react-native';

import AppText from '../../src/ui/AppText';
import Card from '../../src/ui/Card';

const QuestionBubble = ({ text }) => (
  <Card color="primary" style={styles.bubble}>
    <AppText color="onPrimary">{text}</AppText>
  </Card>
);

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingVertical: 8,
    borderBottomRightRadius: 4,
  },
});

export default QuestionBubble;
