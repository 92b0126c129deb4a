import AsyncStorage from '@react-native-async-storage/async-storage';

import { disk } from '../fakes/disk';
import { standIn } from '../standIn';

/** A phone on which the app has never run, and a stand-in that serves the fixture world. */
export async function resetDevice() {
  disk.reset();
  standIn.reset();
  await AsyncStorage.clear();
}
