import { Layout } from 'react-admin';

import ConsoleAppBar from './ConsoleAppBar';
import ConsoleMenu from './ConsoleMenu';

const ConsoleLayout = ({ children }) => (
  <Layout
    appBar={ConsoleAppBar}
    menu={ConsoleMenu}
    appBarAlwaysOn
    sx={{ minWidth: 0, '& .RaLayout-content': { minWidth: 0, px: 3, py: 2.5 } }}
  >
    {children}
  </Layout>
);

export default ConsoleLayout;
