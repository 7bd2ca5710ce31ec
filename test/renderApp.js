import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import App from '../App';
import { buildStoredRows, readStoredSlices } from '../dev/fakes/storedState';
import { FIXTURE_CODE } from '../dev/fixtures/accountRoutes';
import { createServices } from './fakes/createServices';
import { installFakeWebSocket } from './fakes/fakeWebSocket';
import { API_URL, connectFixtureBackend } from './fakes/fixtureBackend';

/** 12:00 on Wednesday 2027-01-13 in Dhaka. */
const START_TIME = new Date('2027-01-13T06:00:00Z');
const TRANSITION_MS = 700;

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Lets requests, storage and screen transitions finish. Each pass renders what the previous one loaded. */
export const waitUntilIdle = async () => {
  for (const durationMs of [0, 10, 10, TRANSITION_MS]) await advanceTime(durationMs);
};

export const setAppState = async (appState) => {
  AppState.currentState = appState;
  await act(async () => [...appStateListeners].forEach((listener) => listener(appState)));
};

/** Puts the app in the background, moves the clock and brings the app back. */
export const returnAfter = async (durationMs) => {
  await setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
  await waitUntilIdle();
};

export const findControl = (name) => screen.getAllByRole(/^(button|radio|tab)$/, { name }).at(-1);

export const press = async (name) => {
  fireEvent.press(findControl(name));
  await waitUntilIdle();
};

export const typeText = async (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitUntilIdle();
};

/** Starts the app as an onboarded guest with the English interface, unless `slices` say otherwise. */
export const renderApp = async ({ slices, content, league, voices, isMetered = true } = {}) => {
  const backend = connectFixtureBackend(content, league);
  const sockets = installFakeWebSocket();
  const storedRows = await buildStoredRows({
    device: { isOnboarded: true },
    settings: { uiLanguage: 'en' },
    ...slices,
  });
  const services = createServices({ apiUrl: API_URL, storedRows, voices });
  services.network.setState({ isMetered });

  const startApp = async () => {
    render(<App services={services} />);
    await waitUntilIdle();
  };
  await startApp();

  return {
    backend,
    services,
    sockets,
    readStoredState: () => readStoredSlices(services.storage),
    restartApp: async () => {
      screen.unmount();
      await startApp();
    },
    setOnline: async (isOnline) => {
      backend.isReachable = isOnline;
      await act(async () => services.network.setState({ isOnline }));
    },
  };
};

export const submitChoice = async (option) => {
  await press(option);
  await press('Check');
};

/** Answers each question of lesson 1 or of a unit test correctly, and stops on Results. */
export const answerCorrectly = async (questionCount) => {
  for (let index = 0; index < questionCount; index += 1) {
    await submitChoice('Good morning');
    await press('Continue');
  }
};

/** Dismisses Results and the celebrations that follow it. */
export const leaveResults = async () => {
  await press('Continue');
  if (screen.queryByText("You've met today's goal. See you tomorrow!")) await press('Continue');
  if (screen.queryByText('Great!')) await press('Great!');
};

/** Signs in from the sign-in screen, and gives a new account its name. */
export const submitSignIn = async (email = 'rina@example.com', code = FIXTURE_CODE) => {
  await typeText('Email address', email);
  await press('Send code');
  await typeText('Code', code);
  if (!screen.queryByLabelText('Name')) return;
  await typeText('Name', 'Rina');
  await press('Save');
};

export const signInFromLeague = async (email, code) => {
  await press('League');
  await press('Sign in');
  await submitSignIn(email, code);
};
