import { ImageOutlined } from '@mui/icons-material';

import PictureSetForm from './PictureSetForm';
import PictureSetPreview from './PictureSetPreview';

export default {
  name: 'picture_set',
  menuOrder: 15,
  listTitle: 'Word pictures',
  noun: 'picture set',
  description: 'The pictures of each unit’s new words.',
  categoryLabel: 'Pictures',
  Icon: ImageOutlined,
  Form: PictureSetForm,
  Preview: PictureSetPreview,
  emptyBody: { words: [] },
};
