import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { enableOfflineStart } from '@/platform/offlineStart';

registerRootComponent(App);
enableOfflineStart();
