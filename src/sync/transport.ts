import type { Codec } from './codec';
import type { Envelope } from '../domain/sharing/protocol';
import type { EnvelopePage } from '../services/cloudStore/cloudStore';

/** An open connection to the remote copy of one channel. */
export interface Transport {
  codec: Codec;
  pullChanges: (cursor: string | null) => Promise<EnvelopePage>;
  pushChanges: (changes: readonly Envelope[]) => Promise<void>;
}
