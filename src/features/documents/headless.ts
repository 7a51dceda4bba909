export { DOCUMENT_TYPES, documentFieldsSchema, documentFieldsSchemaOn, SEXES } from './schema';
export { NEW_HOLDER, placeNewDocument } from './services/documentHolders';
export {
  addDocument,
  addInPlaceOf,
  deleteDocument,
  documentTable,
  editDocument,
  findDocument,
  listDocuments,
  refuseReadOnly,
} from './services/documentStorage';
export type {
  DocumentField,
  DocumentFields,
  DocumentInput,
  DocumentSource,
  DocumentStatus,
  DocumentType,
  ReviewMarks,
  TravelDocument,
} from './types';
export { describeChanges } from './utils/changes';
export {
  DOCUMENT_FIELDS,
  documentLabel,
  documentNoun,
  documentTitle,
  ENDING_LABELS,
  FIELD_LABELS,
  fieldText,
  formatField,
  identify,
  maskedNumber,
  STATUS_LABELS,
  TYPE_LABELS,
  TYPE_NOUNS,
} from './utils/labels';
export { byId, type DocumentLife, type Ending, type LifeFacts, lifeOf } from './utils/life';
export { BLANK_FIELDS, blankInput, losesVerification, newDocument } from './utils/records';
export { couldRenew } from './utils/renewals';
export { bySoonestExpiry, documentStatus, EXPIRING_WITHIN_DAYS, isActive } from './utils/status';
export { mergedDocument } from './utils/updates';
export {
  isLongStayVisa,
  looksLikeSchengenVisa,
  suggestIsElectronic,
  suggestPassport,
  suggestVisaKind,
} from './utils/visas';
export { holderName } from '@/features/holders/headless';
