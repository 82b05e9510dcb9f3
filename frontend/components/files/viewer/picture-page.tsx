import { useState } from 'react';
import { View } from 'react-native';
import { Picture } from '../picture';
import { PAGE_GAP, pageWidthIn, type PagesProps } from './pages-props';
import { PanArea } from './pan-area';

export function PicturePage({ file, label, frame, zoom, onRendered, onFailed }: PagesProps) {
  const [shape, setShape] = useState(3 / 4);
  const width = pageWidthIn(frame.width, zoom);
  const height = width * shape + 2 * PAGE_GAP;
  return (
    <PanArea label={label} width={width + 2 * PAGE_GAP} height={Math.max(height, frame.height)}>
      <View style={{ height, padding: PAGE_GAP, marginTop: Math.max(0, (frame.height - height) / 2) }}>
        <Picture
          file={file}
          label={label}
          contentFit="contain"
          onLoad={({ source }) => {
            setShape(source.height / source.width);
            onRendered();
          }}
          onError={() => onFailed('damaged')}
        />
      </View>
    </PanArea>
  );
}
