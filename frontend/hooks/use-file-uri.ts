import { useEffect, useState } from 'react';
import { deviceFiles } from '@/lib/files/device-files';
import type { LocalFile } from '@/lib/files/types';

/** An address for showing a file, which holds while the component does. */
export function useFileUri(file: LocalFile): string | undefined {
  const [lent, setLent] = useState<{ file: LocalFile; uri: string }>();
  useEffect(() => {
    const { uri, release } = deviceFiles.lendUri(file);
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the address must be released, so it is made here
    setLent({ file, uri });
    return release;
  }, [file]);
  return lent?.file === file ? lent.uri : undefined;
}
