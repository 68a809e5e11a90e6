import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { deleteLeftoverRecordings } from '@/services/audio/recordingFiles';
import { createDeviceServices } from '@/services/createDeviceServices';

import { getDevApiUrl } from './apiUrl';
import { BrowserPreview } from './browser/BrowserPreview';
import { createBrowserServices } from './browser/createBrowserServices';

const deviceServices = createDeviceServices(getDevApiUrl());

if (Platform.OS === 'web') {
  const browserServices = createBrowserServices(deviceServices);
  registerRootComponent(() => createElement(BrowserPreview, { services: browserServices }));
} else {
  deleteLeftoverRecordings();
  registerRootComponent(() => createElement(App, { services: deviceServices }));
}
