import type { Notification } from '../../domain/notifications/notification';
import type { LocalFile } from './device';

export interface Upload extends LocalFile {
  /** Chosen by the app, so that a failed upload can be retried or removed. */
  id: string;
  /** An ID image: the store serves it only through the server's short-lived links. */
  confidential: boolean;
}

export interface StoredFile {
  id: string;
  url: string;
}

export interface MediaStore {
  /** An id that was stored once never changes its bytes. */
  upload(
    file: Upload,
    onProgress: (fraction: number) => void,
  ): Promise<StoredFile>;
  /** Runs a failed upload again, reporting to the same `onProgress`. */
  retry(id: string): Promise<StoredFile>;
  /** Deletes the user's own file, unless the server has claimed it. */
  remove(id: string): Promise<void>;
}

/** The words of an alert, in the reader's language. */
export interface PushAlert {
  title: string;
  body: string;
  onOpen(): void;
}

export interface PushGateway {
  /** Asks the system's permission, and ties this phone to the signed-in user. */
  register(): Promise<'granted' | 'denied'>;
  /** `present` returns null to keep one silent. The result stops the alerts. */
  onMessage(
    present: (notification: Notification) => PushAlert | null,
  ): () => void;
}

export interface CardEntry {
  /** Shows the processor's card form. Gives its token, or null if cancelled. */
  collect(amountFils: number): Promise<string | null>;
}
