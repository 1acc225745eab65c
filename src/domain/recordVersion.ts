import * as z from 'zod/mini';

/** The fields of every stored record. The greater `updatedAt` wins a conflict; `deviceId` breaks ties. */
export const recordVersionSchema = z.object({
  id: z.string().check(z.minLength(1)),
  updatedAt: z.int(),
  deviceId: z.string(),
});

export type RecordVersion = z.infer<typeof recordVersionSchema>;

/** A record before its transaction assigns the version. */
export type Unversioned<T extends RecordVersion> = Omit<T, 'updatedAt' | 'deviceId'>;
