import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createApp } from './createApp.js';
import { createDeviceDependencies } from './createDeviceDependencies.js';

registerRootComponent(createApp(createDeviceDependencies(Constants.expoConfig.extra)).App);
