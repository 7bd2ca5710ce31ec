import { SchoolOutlined } from '@mui/icons-material';

import UnitForm from './UnitForm';
import UnitPreview from './UnitPreview';

export default {
  name: 'unit',
  menuOrder: 10,
  listTitle: 'Units',
  noun: 'unit',
  description: 'The course. A published unit can be revised, but not removed.',
  categoryLabel: 'Level',
  Icon: SchoolOutlined,
  Form: UnitForm,
  Preview: UnitPreview,
  emptyBody: { cefr: 'A1', lessons: [], testExercises: [] },
};
