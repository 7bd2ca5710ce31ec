import { fireEvent, render, screen } from '@testing-library/react-native';

import AppText from './AppText';
import CastAvatar from './artwork/CastAvatar';
import Scene from './artwork/Scene';
import SpeakerStage from './SpeakerStage';

const renderStage = (height) => {
  render(
    <SpeakerStage speaker="teacher">
      <AppText>Good morning</AppText>
    </SpeakerStage>,
  );
  fireEvent(screen.getByText('Good morning'), 'layout', { nativeEvent: { layout: { height } } });
};

test('a stage with room shows the scene', () => {
  renderStage(200);

  expect(screen.UNSAFE_queryAllByType(Scene.type)).toHaveLength(1);
});

test('a stage without room shows an avatar', () => {
  renderStage(90);

  expect(screen.UNSAFE_queryAllByType(CastAvatar.type)).toHaveLength(1);
});
