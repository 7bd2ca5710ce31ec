import { Admin, CustomRoutes } from 'react-admin';
import { Route } from 'react-router-dom';

import { authProvider } from './api/authProvider';
import { dataProvider } from './api/dataProvider';
import { queryClient } from './api/queryClient';
import DailyWordsScreen from './dailyWords/DailyWordsScreen';
import DashboardScreen from './dashboard/DashboardScreen';
import DraftsScreen from './items/DraftsScreen';
import { ITEM_KINDS } from './kinds';
import ItemListScreen from './items/ItemListScreen';
import ItemScreen from './items/ItemScreen';
import ConsoleLayout from './layout/ConsoleLayout';
import LearnersScreen from './learners/LearnersScreen';
import ReportsScreen from './reports/ReportsScreen';
import WordRequestsScreen from './requests/WordRequestsScreen';
import SignInScreen from './signIn/SignInScreen';
import SpreadsheetScreen from './spreadsheet/SpreadsheetScreen';
import { darkTheme, lightTheme } from './theme';

const App = () => (
  <Admin
    title="Moyna console"
    authProvider={authProvider}
    dataProvider={dataProvider}
    queryClient={queryClient}
    layout={ConsoleLayout}
    loginPage={SignInScreen}
    dashboard={DashboardScreen}
    lightTheme={lightTheme}
    darkTheme={darkTheme}
    requireAuth
    disableTelemetry
  >
    <CustomRoutes>
      <Route path="/word-requests" element={<WordRequestsScreen />} />
      <Route path="/reports" element={<ReportsScreen />} />
      <Route path="/drafts" element={<DraftsScreen />} />
      <Route path="/learners" element={<LearnersScreen />} />
      <Route path="/daily-words" element={<DailyWordsScreen />} />
      <Route path="/spreadsheet" element={<SpreadsheetScreen />} />
      {Object.keys(ITEM_KINDS).map((kind) => (
        <Route key={kind} path={`/${kind}`}>
          <Route index element={<ItemListScreen key={kind} kind={kind} />} />
          <Route path="edit" element={<ItemScreen key={kind} kind={kind} />} />
        </Route>
      ))}
    </CustomRoutes>
  </Admin>
);

export default App;
