import { updateChannel } from './channels';
import { createChannelKey, createCodec } from './codec';
import type { Transport } from './transport';
import type { AppContext } from '../commands/appContext';
import type { Channel } from '../domain/sharing/channel';
import { TransportError } from '../domain/sharing/transportError';
import type { Services } from '../services/services';

/** The key is saved first, so that a zone never names a key that no device has. */
async function createZone({ cipher, cloudStore }: Services): Promise<string> {
  const keyId = cipher.createId();
  await cloudStore.saveKey(keyId, await createChannelKey(cipher));
  return cloudStore.createZone(keyId);
}

/** Never replaces the key of an existing zone, and never uploads to a new zone or account without being asked. */
export async function openCloudTransport(context: AppContext, channel: Channel): Promise<Transport> {
  const { cipher, cloudStore } = context.services;
  const zoneKeyId = await cloudStore.fetchKeyId();
  if (channel.cloudKeyId !== null && zoneKeyId !== channel.cloudKeyId) throw new TransportError('zoneChanged');

  const cloudKeyId = zoneKeyId ?? (await createZone(context.services));
  const key = await cloudStore.getKey(cloudKeyId);
  if (key === null) throw new TransportError('keyMissing');
  if (channel.cloudKeyId === null) await updateChannel(context, channel.id, () => ({ cloudKeyId }));
  return { codec: createCodec(cipher, key), pullChanges: cloudStore.fetchChanges, pushChanges: cloudStore.saveChanges };
}
