export { AddAttachmentButton } from './components/AddAttachmentButton';
export { AttachmentRow } from './components/AttachmentRow';
export { FileProblem } from './components/FileProblem';
export { SendCopyRow } from './components/SendCopyRow';
export { confirmRemoval } from './utils/confirmRemoval';
export { FileViewer } from './viewer/FileViewer';
