import type { Envelope, Grant, ListPage } from '../../domain/sharing/protocol';

export interface ShareAccess {
  shareId: string;
  token: string;
}

/** The server of shared lists. Every method rejects with a `TransportError`. */
export interface ShareApi {
  /** The server's address without a trailing slash; `null` when this build has none. */
  serverUrl: string | null;
  createList: () => Promise<Grant>;
  /** Returns the changes after `cursor` in commit order. */
  getList: (access: ShareAccess, cursor: string | null) => Promise<ListPage>;
  postChanges: (access: ShareAccess, changes: readonly Envelope[]) => Promise<void>;
  saveProfile: (access: ShareAccess, profile: string) => Promise<void>;
  /** Owner only. */
  createInvitation: (access: ShareAccess) => Promise<Grant>;
  /** The owner can remove any other member, and a member only itself. */
  removeMember: (access: ShareAccess, memberId: string) => Promise<void>;
  /** Owner only. */
  deleteList: (access: ShareAccess) => Promise<void>;
}
