import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { registerBackgroundTasks } from './src/runtime/backgroundTasks';
import { createDeviceServices } from './src/services/deviceServices';

const services = createDeviceServices();

registerBackgroundTasks(services);
registerRootComponent(() => createElement(App, { services }));
