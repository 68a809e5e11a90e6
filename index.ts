import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { getConfiguredApiUrl } from '@/services/apiUrl';
import { deleteLeftoverRecordings } from '@/services/audio/recordingFiles';
import { createDeviceServices } from '@/services/createDeviceServices';

const apiUrl = getConfiguredApiUrl();
if (apiUrl === undefined) throw new Error('API_URL was not set when this app was built');

const services = createDeviceServices(apiUrl);
deleteLeftoverRecordings();

registerRootComponent(() => createElement(App, { services }));
