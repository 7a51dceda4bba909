export { DocumentFilesSection } from './components/DocumentFilesSection';
export { DocumentReadOnlyNotice } from './components/DocumentReadOnlyNotice';
export { PhotoStrip } from './components/PhotoStrip';
export { RouteDocument } from './components/RouteDocument';
export {
  byId,
  deleteDocument,
  DOCUMENT_TYPES,
  type DocumentField,
  type DocumentFields,
  type DocumentInput,
  type DocumentLife,
  documentNoun,
  type DocumentSource,
  documentStatus,
  type DocumentStatus,
  documentTitle,
  type DocumentType,
  editDocument,
  ENDING_LABELS,
  FIELD_LABELS,
  fieldText,
  formatField,
  holderName,
  identify,
  isActive,
  lifeOf,
  listDocuments,
  looksLikeSchengenVisa,
  losesVerification,
  maskedNumber,
  STATUS_LABELS,
  type TravelDocument,
  TYPE_LABELS,
} from './headless';
export {
  documentsQuery,
  useDocument,
  useDocumentLife,
  useDocumentName,
  useDocuments,
  useHasRoomForDocument,
  useIsDocumentReadOnly,
} from './hooks/useDocuments';
export { type Draft, startReview } from './hooks/useDraft';
export { EditDocumentScreen } from './screens/EditDocumentScreen';
export { ReviewScreen } from './screens/ReviewScreen';
export { MARK_TONES, STATUS_TONES, TYPE_ICONS } from './utils/appearance';
export { documentRow } from './utils/documentRow';
