import { configureStore } from '@reduxjs/toolkit';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { examResultsSlice, recordExamResult, selectExamResults } from './examResultsSlice';
import { useOpenedResult } from './useOpenedResult';

const buildResult = (day) => ({ id: `day-${day}`, completedAt: `2027-01-${day}T06:00:00Z` });

test('an open result stays when ten newer ones replace it', async () => {
  const store = configureStore({ reducer: { examResults: examResultsSlice.reducer } });
  store.dispatch(recordExamResult(buildResult(10)));
  const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
  const { result, rerender } = await renderHook(
    () => useOpenedResult(selectExamResults, 'day-10'),
    { wrapper },
  );

  await act(async () => {
    for (let day = 11; day <= 20; day += 1) store.dispatch(recordExamResult(buildResult(day)));
  });
  await rerender();

  expect(result.current.completedAt).toBe('2027-01-10T06:00:00Z');
});
