import { FileFormatError, type Backup } from '../../domain/backup';
import { describeDay } from '../../i18n/describeDate';
import { describeError } from '../../i18n/describeError';
import type { Localizer } from '../../i18n/localizer';
import { getToday, type Clock } from '../../services/clock/clock';

export function describeBackupTime(localizer: Localizer, clock: Clock, { createdAt }: Backup): string {
  const { date, time } = clock.getLocalDateTime(createdAt);
  const day = describeDay(localizer, date, getToday(clock));
  return localizer.t('backups.dayAndTime', { day, time: localizer.formatTime(time) });
}

export function describeRestoreError(localizer: Localizer, error: unknown): string {
  if (!(error instanceof FileFormatError)) return describeError(localizer, error);
  return localizer.t(`backups.restoreErrors.${error.problem === 'newerFormat' ? error.problem : 'damaged'}`);
}
