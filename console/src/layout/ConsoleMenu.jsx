import {
  DashboardOutlined,
  EditNoteOutlined,
  FlagOutlined,
  InboxOutlined,
  PeopleOutlined,
  TableChartOutlined,
  TodayOutlined,
} from '@mui/icons-material';
import { ListSubheader } from '@mui/material';
import { Menu } from 'react-admin';

import { ITEM_KINDS } from '../kinds';

const SECTIONS = {
  Review: [
    { path: '/word-requests', label: 'Word requests', Icon: InboxOutlined },
    { path: '/reports', label: 'Reports', Icon: FlagOutlined },
    { path: '/drafts', label: 'Drafts', Icon: EditNoteOutlined },
    { path: '/learners', label: 'Learners', Icon: PeopleOutlined },
  ],
  Content: Object.entries(ITEM_KINDS).map(([kind, { listTitle, Icon }]) => ({
    path: `/${kind}`,
    label: listTitle,
    Icon,
  })),
  Tools: [
    { path: '/daily-words', label: 'Word of the Day', Icon: TodayOutlined },
    { path: '/spreadsheet', label: 'Import and export', Icon: TableChartOutlined },
  ],
};

const ConsoleMenu = () => (
  <Menu sx={{ mt: 1.5 }}>
    <Menu.Item to="/" primaryText="Dashboard" leftIcon={<DashboardOutlined />} />
    {Object.entries(SECTIONS).flatMap(([title, links]) => [
      <ListSubheader key={title} disableSticky sx={{ px: 3, mt: 1, lineHeight: 2.4 }}>
        {title}
      </ListSubheader>,
      ...links.map(({ path, label, Icon }) => (
        <Menu.Item key={path} to={path} primaryText={label} leftIcon={<Icon />} />
      )),
    ])}
  </Menu>
);

export default ConsoleMenu;
