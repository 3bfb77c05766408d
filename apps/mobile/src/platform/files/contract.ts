/** A file as a picker, a drop or a paste hands it over. */
export interface ChosenFile {
  name: string;
  size: number;
  contentType: string;
  /** A URI on phones, and the bytes on the web. */
  content: string | Blob;
}

export type FileSource = 'camera' | 'library' | 'files';

export interface Transfer {
  url: string;
  accessToken: string;
  /** Hears how many bytes have gone through. */
  onProgress(this: void, bytes: number): void;
}

/** What the server said, where a transfer reached it. */
export interface Reply {
  status: number;
  body: string;
}

interface Named {
  name: string;
  contentType: string;
}

/** Picked files, kept across restarts until their message has left. */
export interface KeptFiles {
  /** Returns the reference by which the other functions find it. */
  keep(owner: string, id: string, file: ChosenFile): Promise<string>;
  /** Undefined once it has been dropped, as is the answer of `send`. */
  uriOf(reference: string): Promise<string | undefined>;
  /** Rejects only when no answer came. */
  send(reference: string, transfer: Transfer): Promise<Reply | undefined>;
  drop(reference: string): Promise<void>;
  dropAllOf(owner: string): Promise<void>;
}

/** Files that came from the server. They may be forgotten at any time. */
export interface Downloads {
  /** Gives a URI that an image can show and `open` takes, or what the server said instead. */
  fetch(key: string, name: string, transfer: Transfer): Promise<string | Reply>;
  /** The URI of an earlier download, which needs no connection. */
  held(key: string, name: string): string | undefined;
  open(uri: string, file: Named): Promise<void>;
  forget(): void;
}
