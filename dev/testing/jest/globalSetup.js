export { enableEmailPrivacy as default } from '../../scripts/enableEmailPrivacy.js';
