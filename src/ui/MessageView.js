import { StyleSheet } from 'react-native';
import { heightPercentageToDP } from 'react-native-responsive-screen';

import AppText from './AppText';
import Column from './Column';
import EntranceView from './EntranceView';
import Mascot from './Mascot';
import { useIsCompact } from './useIsCompact';

/** A state of a screen: the mascot in a `pose` that fits it, a message, and the next step as `children`. */
const MessageView = ({ pose = 'empty', title, message, children }) => {
  const isCompact = useIsCompact();
  return (
    <EntranceView style={[styles.container, isCompact && styles.compactContainer]}>
      <Column gap={8} isCentered>
        <Mascot pose={pose} size={heightPercentageToDP(isCompact ? 18 : 24)} hasDisc />
        <AppText role="heading" variant="heading" isCentered style={!isCompact && styles.title}>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        )}
      </Column>
      {children}
    </EntranceView>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: 16, paddingVertical: 16 },
  compactContainer: { gap: 12, paddingVertical: 0 },
  title: { marginTop: 12 },
});

export default MessageView;
