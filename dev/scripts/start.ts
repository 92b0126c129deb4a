import { buildSampleWorld } from '../world/build';
import { run } from './run';

async function start() {
  await buildSampleWorld();
  // Offline only spares the call to Expo's account servers. Phones on the network still connect.
  const options = process.argv.slice(2).join(' ');
  if (!run(`expo start ${options}`, { EXPO_OFFLINE: '1' })) process.exitCode = 1;
}

void start();
