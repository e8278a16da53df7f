import { useContext } from 'react';

import { ServicesContext } from '../ServicesContext.js';

/** Returns the result of createServices: the app's dependencies and the services built on them. */
export default function useServices() {
  return useContext(ServicesContext);
}
