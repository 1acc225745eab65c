import type { WidgetSize } from '../../domain/widget';

/** The native side of the home-screen widgets and the voice assistant. */
export interface WidgetHost {
  /** Resolves to `null` when no snapshot is stored. */
  readSnapshot: () => Promise<string | null>;
  /** Replaces the snapshot atomically and redraws the widgets. */
  writeSnapshot: (json: string) => Promise<void>;
  /** Whether the launcher can add a widget on request; iOS cannot. */
  canPinWidget: () => boolean;
  requestPinWidget: (size: WidgetSize) => Promise<void>;
  /**
   * Decrypts the text of an assistant's queue entry. Resolves to `null` when the key is gone or `encryptedText` is
   * damaged, and rejects when the key store is temporarily unavailable.
   */
  decryptSpokenText: (encryptedText: string) => Promise<string | null>;
}
