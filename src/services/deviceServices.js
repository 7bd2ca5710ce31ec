import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAudio } from './audio';
import { crypto } from './crypto';
import DatePicker from './DatePicker';
import { haptics } from './haptics';
import { mediaCache } from './mediaCache';
import { createMicrophone } from './microphone';
import { network } from './network';
import { notifier } from './notifier';
import { recogniser } from './recogniser';
import { recorder } from './recorder';
import SharedTextReceiver from './SharedTextReceiver';
import { sharing } from './sharing';
import { speech } from './speech';
import TimePicker from './TimePicker';
import { tokenStore } from './tokenStore';

/** The adapters for the phone's own facilities. An entry point adds the API address, ads, billing and crash reports. */
export const createDeviceServices = () => ({
  storage: AsyncStorage,
  audio: createAudio(),
  crypto,
  haptics,
  mediaCache,
  microphone: createMicrophone(),
  network,
  notifier,
  recogniser,
  recorder,
  sharing,
  speech,
  DatePicker,
  SharedTextReceiver,
  TimePicker,
  tokenStore,
});
