import { registerRootComponent } from 'expo';

import { createDevEnvironment } from './devEnvironment';
import { DevShell } from './DevShell';

const environment = createDevEnvironment();

// Browser tests and the screenshot script control the fakes through this property.
Object.assign(window, { rondoDev: environment });

registerRootComponent(() => <DevShell environment={environment} />);
