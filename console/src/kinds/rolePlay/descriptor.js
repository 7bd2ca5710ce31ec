import { TheaterComedyOutlined } from '@mui/icons-material';

import DialoguePreview from '../../speaking/DialoguePreview';
import RolePlayForm from './RolePlayForm';

export default {
  name: 'role_play',
  menuOrder: 62,
  listTitle: 'Role-plays',
  noun: 'role-play',
  description: 'A course dialogue with its cast, cues and recordings.',
  categoryLabel: 'Unit',
  Icon: TheaterComedyOutlined,
  Form: RolePlayForm,
  Preview: DialoguePreview,
  emptyBody: { dialogue: { roles: [], lines: [] }, clips: [] },
};
