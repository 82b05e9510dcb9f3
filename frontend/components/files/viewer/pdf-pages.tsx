import { useState } from 'react';
import Pdf from 'react-native-pdf';
import { useFileUri } from '@/hooks/use-file-uri';
import { MOST_ZOOM, PAGE_GAP, type PdfTwin } from './pages-props';

const FIT_WIDTH = 0;

/** The system's own PDF view, which draws only what is in sight, and has its own pinch. */
export const PdfPages: PdfTwin['Pages'] = ({ file, frame, zoom, onPage, onRendered, onFailed }) => {
  const uri = useFileUri(file);
  // Android opens the file again when a prop changes, at the page that it is told.
  const [shown, setShown] = useState({ zoom, opensAt: 1, page: 1 });
  if (shown.zoom !== zoom) setShown({ ...shown, zoom, opensAt: shown.page });
  if (!uri) return null;
  return (
    <Pdf
      source={{ uri }}
      style={{ ...frame, backgroundColor: 'transparent' }}
      fitPolicy={FIT_WIDTH}
      spacing={PAGE_GAP}
      page={shown.opensAt}
      scale={shown.zoom}
      maxScale={MOST_ZOOM}
      trustAllCerts={false}
      renderActivityIndicator={() => <></>}
      onLoadComplete={(count) => {
        onPage(shown.page, count);
        onRendered();
      }}
      onPageChanged={(page, count) => {
        setShown((earlier) => ({ ...earlier, page }));
        onPage(page, count);
      }}
      onError={({ message }) => onFailed(/password/i.test(message) ? 'password' : 'damaged')}
    />
  );
};

export const preparePdfPages: PdfTwin['prepare'] = () => undefined;
