import { Mutex } from 'async-mutex';
import { type ReactNode, useRef, useState } from 'react';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { space } from '@/shared/theme';

import { PageControls } from './PageControls';
import { PdfPage } from './PdfPage';
import type { PdfInPages } from '../services/openPdf';

// The one in view and its neighbours, however many the PDF has.
const PAGES_IN_MEMORY = 3;

/** A page at a time, to swipe, pinch and double-tap. */
export function PdfPages({ pdf }: { pdf: PdfInPages }): ReactNode {
  const gallery = useRef<GalleryRefType>(null);
  const [queue] = useState(() => new Mutex());
  const [current, setCurrent] = useState(0);
  const indexes = Array.from({ length: pdf.pageCount }, (_, index) => index);

  function goTo(index: number): void {
    setCurrent(index);
    gallery.current?.setIndex(index);
  }

  return (
    <>
      <Gallery
        ref={gallery}
        data={indexes}
        renderItem={(index) => <PdfPage pdf={pdf} index={index} queue={queue} />}
        windowSize={PAGES_IN_MEMORY}
        gap={space.md}
        tapOnEdgeToItem={false}
        onIndexChange={setCurrent}
      />
      {indexes.length > 1 && <PageControls indexes={indexes} current={current} onGoTo={goTo} />}
    </>
  );
}
