import { stopTestApps } from '../testApp';

afterEach(stopTestApps);
