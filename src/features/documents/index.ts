export * from './components/DocumentReadOnlyNotice';
export * from './components/PhotoStrip';
export * from './components/RouteDocument';
export * from './hooks/useDocuments';
export { type Draft, startReview } from './hooks/useDraft';
export * from './headless';
export * from './screens/EditDocumentScreen';
export * from './screens/ReviewScreen';
export * from './utils/appearance';
