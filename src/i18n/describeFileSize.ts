import type { Localizer } from './localizer';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export function describeFileSize({ t, languageTag }: Localizer, sizeBytes: number): string {
  if (sizeBytes < 1000 * KILOBYTE) return t('attachments.kilobytes', { size: Math.ceil(sizeBytes / KILOBYTE) });
  const size = (sizeBytes / MEGABYTE).toLocaleString(languageTag, { maximumFractionDigits: 1 });
  return t('attachments.megabytes', { size });
}
