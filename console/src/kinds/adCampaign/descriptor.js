import { CampaignOutlined } from '@mui/icons-material';

import AdCampaignForm from './AdCampaignForm';
import AdCampaignPreview from './AdCampaignPreview';
import { RESULT_COLUMNS } from './resultColumns';

export default {
  name: 'ad_campaign',
  menuOrder: 90,
  listTitle: 'Ad campaigns',
  noun: 'campaign',
  description: 'Shown between lessons to learners without a subscription.',
  categoryLabel: 'Sponsor',
  Icon: CampaignOutlined,
  Form: AdCampaignForm,
  Preview: AdCampaignPreview,
  extraColumns: RESULT_COLUMNS,
  emptyBody: { isHouseAd: false, weight: 1 },
};
