import { buildExperiencedLearner } from './sampleState';

const addLearner = async ({ pressKey, type, capture }, name, castName) => {
  await pressKey('profiles.switch');
  await pressKey('profiles.add');
  await type('profiles.name', name);
  await pressKey(`profiles.cast.${castName}`);
  await capture('profiles-new');
  await pressKey('profiles.start');
};

export const profilesFlows = {
  profiles: async (preview) => {
    const { launch, press, pressKey, capture } = preview;
    await launch(buildExperiencedLearner());
    await addLearner(preview, 'রফিক', 'worker');
    await addLearner(preview, 'দাদা', 'grandfather');
    await capture('profiles-home');
    await pressKey('profiles.switch');
    await capture('profiles-switcher');
    await press('রফিক');
    await pressKey('profiles.switch');
    await pressKey('profiles.edit');
    await pressKey('profiles.remove.action');
    await capture('profiles-remove');
  },
};
