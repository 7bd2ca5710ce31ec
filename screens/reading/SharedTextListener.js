import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { cleanOwnText, findOwnTextProblem } from '../../src/reading/ownText';
import { setOwnText } from '../../src/reading/ownTextSlice';
import { useSharedTextReceiver } from '../../src/reading/useSharedTextReceiver';

/** Opens a text that another app shares: in the reader, or in the form with the reason why it cannot be read. */
const SharedTextListener = () => {
  const { SharedTextReceiver } = useSharedTextReceiver();
  const navigation = useNavigation();
  const dispatch = useDispatch();

  const handleText = (sharedText) => {
    const text = cleanOwnText(sharedText);
    if (findOwnTextProblem(text)) {
      navigation.navigate('OwnText', { sharedText });
      return;
    }
    dispatch(setOwnText(text));
    navigation.navigate('OwnTextReader');
  };

  return <SharedTextReceiver onText={handleText} />;
};

export default SharedTextListener;
