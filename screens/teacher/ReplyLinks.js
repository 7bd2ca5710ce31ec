import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { getGrammarPicture } from '../../src/pictures/topicPictures';
import AppText from '../../src/ui/AppText';
import FlatPressable from '../../src/ui/FlatPressable';
import Icon from '../../src/ui/Icon';
import PictureTile from '../../src/ui/PictureTile';
import { useTheme } from '../../src/ui/theme';

const LINK_TARGETS = {
  word: {
    getPicture: () => 'open-book',
    open: (navigation, wordId) => navigation.navigate('WordEntry', { wordId }),
  },
  grammar: {
    getPicture: getGrammarPicture,
    open: (navigation, topicId) => navigation.navigate('GrammarTopic', { topicId }),
  },
  model: {
    getPicture: () => 'memo',
    open: (navigation, answerId) => navigation.navigate('ModelAnswer', { answerId }),
  },
  plan: {
    getPicture: () => 'spiral-calendar',
    open: (navigation) =>
      navigation.popTo('Tabs', { screen: 'Home', params: { scrollResetKey: Date.now() } }),
  },
};

/** A later server may send types of link that this release does not know; those are left out. */
const ReplyLinks = ({ message: { links, extraLinks = [] } }) => {
  const navigation = useNavigation();
  const backgroundColor = useTheme().colors.background;
  return [...links, ...extraLinks]
    .filter(({ type }) => LINK_TARGETS[type])
    .map(({ type, id, title }) => (
      <FlatPressable
        key={`${type}/${id}`}
        aria-label={title}
        style={[styles.link, { backgroundColor }]}
        onPress={() => LINK_TARGETS[type].open(navigation, id)}
      >
        <PictureTile picture={LINK_TARGETS[type].getPicture(id)} size={32} />
        <AppText variant="captionBold" color="primary" style={styles.title}>
          {title}
        </AppText>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </FlatPressable>
    ));
};

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 14,
  },
  title: { flex: 1 },
});

export default ReplyLinks;
