import { TestEnvironment } from 'jest-environment-node';

import { withTimeZone } from './withTimeZone.js';

export default withTimeZone(TestEnvironment);
