import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { enableKeyboard } from '@/platform/keyboardFocus';
import { enableOfflineStart } from '@/platform/offlineStart';

registerRootComponent(App);
enableOfflineStart();
enableKeyboard();
