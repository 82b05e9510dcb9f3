/** What the phone's and the browser's twins in this folder have in common. */

/** A file on this device. */
export interface LocalFile {
  name: string;
  type: string;
  size: number;
  /** A `file://` address on a phone, the bytes in a browser. Only this folder's twins look inside. */
  content: string | Blob;
}

/** A file as it came from the server. */
export interface Downloaded {
  name: string;
  type: string;
  bytes: ArrayBuffer;
}

/** Gets the share of the work that is done, from 0 to 1. */
export type OnProgress = (done: number) => void;

export interface DeviceFiles {
  /** Takes up what a picker or the image manipulator has left at `uri`. */
  fromUri(uri: string, name: string, type: string): Promise<LocalFile>;
  /** An address that an image or a PDF view can show, until `release`. */
  lendUri(file: LocalFile): { uri: string; release(): void };
  read(file: LocalFile): Promise<Uint8Array>;
  /** The value to append to a `FormData`. */
  formPart(file: LocalFile): Blob;
  /** Holds a download for now, with no promise that it lasts. */
  hold(download: Downloaded): LocalFile;
  /** Hands a file to the person: the share sheet on a phone, a download in a browser. */
  share(file: LocalFile): Promise<void>;
  /** Whether `share` is a download, which decides the button's word. */
  sharesByDownload: boolean;
}

export interface Owner {
  userId: string;
  propertyId: string;
}

export interface SavedEntry {
  /** What it is a copy of. A newer copy takes the place of the earlier one. */
  slot: string;
  /** The server's `file_path`. */
  path: string;
  savedAt: number;
  file: LocalFile;
}

export interface SavedFiles {
  list(owner: Owner): Promise<SavedEntry[]>;
  read(owner: Owner, slot: string): Promise<SavedEntry | undefined>;
  /** The slot's earlier copy stays until the new one is whole. */
  write(owner: Owner, slot: string, path: string, download: Downloaded): Promise<SavedEntry>;
  remove(owner: Owner, slot: string): Promise<void>;
}

/** Wipes what is saved for one property, for one user, or with neither, for everyone. */
export type ForgetFiles = (userId?: string, propertyId?: string) => Promise<void>;

export type PhotoSource = 'camera' | 'library';

export interface Pickers {
  /** The ways to a photo that the file chooser does not offer by itself. */
  photoSources: PhotoSource[];
  /** Null if access is denied. The photos may be of any format. */
  pickPhotos(source: PhotoSource, most: number): Promise<LocalFile[] | null>;
}
