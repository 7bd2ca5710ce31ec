import { ForumOutlined } from '@mui/icons-material';

import PhrasePackForm from './PhrasePackForm';
import PhrasePackPreview from './PhrasePackPreview';

export default {
  name: 'phrase_pack',
  menuOrder: 61,
  listTitle: 'Phrasebook',
  noun: 'phrase pack',
  description: 'The phrases, dialogue and listening round of one situation.',
  categoryLabel: 'Group',
  Icon: ForumOutlined,
  Form: PhrasePackForm,
  Preview: PhrasePackPreview,
  emptyBody: {
    group: 'work-abroad',
    scene: 3,
    phrases: [],
    dialogue: { roles: [], lines: [] },
    listening: [],
    clips: [],
  },
};
