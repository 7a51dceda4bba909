export { CameraGate } from './camera/CameraGate';
export { cropToFrame, type Framing, framingFor } from './camera/framing';
export { useShutter } from './camera/useShutter';
export { Viewfinder } from './camera/Viewfinder';
export { CardArt } from './components/CardArt';
export { NeedsRoom } from './components/NeedsRoom';
export { useOpenReview } from './hooks/useOpenReview';
export { ImportPhotoScreen } from './screens/ImportPhotoScreen';
export { ScanScreen } from './screens/ScanScreen';
