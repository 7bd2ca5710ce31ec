import { NavigationContainer } from '@react-navigation/native';
import { render, screen, userEvent } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../i18n/createI18n';
import DoubleTapProvider from './DoubleTapProvider';
import Sheet from './Sheet';

// A sheet that stays off screen draws nothing and never reports a change.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  default: () => null,
  BottomSheetScrollView: () => null,
}));

test('a sheet that never appears is closed by a press on its backdrop', async () => {
  const handleClose = jest.fn();
  render(
    <I18nextProvider i18n={createI18n().cloneInstance({ lng: 'en' })}>
      <NavigationContainer>
        <DoubleTapProvider>
          <Sheet onClose={handleClose} />
        </DoubleTapProvider>
      </NavigationContainer>
    </I18nextProvider>,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(handleClose).toHaveBeenCalledTimes(1);
});
