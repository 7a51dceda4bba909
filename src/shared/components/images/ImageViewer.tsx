import { type ReactNode, useState } from 'react';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { SealedImage } from './SealedImage';
import { useViewerFit, Viewer, type ViewerProps } from './Viewer';

interface ImageViewerProps extends ViewerProps {
  /** A sealed file's name. */
  name: string;
}

const PASSPORT_PAGE_RATIO = 125 / 88;

/** A sealed image over the whole screen, to pinch, pan and double-tap. */
export function ImageViewer({ name, ...viewer }: ImageViewerProps): ReactNode {
  const [ratio, setRatio] = useState(PASSPORT_PAGE_RATIO);
  const fit = useViewerFit(ratio);

  return (
    <Viewer {...viewer}>
      <ResumableZoom maxScale={6} extendGestures>
        <SealedImage
          name={name}
          label={viewer.title}
          contentFit="contain"
          allowDownscaling={false}
          onLoad={({ source }) => setRatio(source.width / source.height)}
          style={fit}
        />
      </ResumableZoom>
    </Viewer>
  );
}
