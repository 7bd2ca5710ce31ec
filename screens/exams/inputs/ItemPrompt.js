import { getItemLetter } from '../../../src/papers/paperParts';
import AppText from '../../../src/ui/AppText';

const ItemPrompt = ({ item }) => (
  <AppText>
    <AppText variant="label" color="primary">{`(${getItemLetter(item)}) `}</AppText>
    {item.promptEn}
    {Boolean(item.hintEn) && (
      <AppText variant="label" color="accent">{` (${item.hintEn})`}</AppText>
    )}
  </AppText>
);

export default ItemPrompt;
