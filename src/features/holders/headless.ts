export {
  holderTable,
  listHolders,
  mergeHolders,
  moveHolder,
  removeHolderWithoutDocuments,
  suggestHolder,
} from './services/holderStorage';
export type { Holder, StoredHolder } from './types';
export { firstName, holderName, possessives } from './utils/holderNames';
