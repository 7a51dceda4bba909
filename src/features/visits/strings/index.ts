export { eesStrings } from './ees';
export { limitNames, ruleStrings } from './rules';
export { stayStrings } from './stays';
export { strings } from './visits';
