import ca from './ca.js';
import en from './en.js';
import es from './es.js';

export const TEXTS = { ca, es, en };
