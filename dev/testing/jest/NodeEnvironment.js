import { TestEnvironment } from 'jest-environment-node';

import './disableKeepAlive.js';
import { withTimeZone } from './withTimeZone.js';

export default withTimeZone(TestEnvironment);
