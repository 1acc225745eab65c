import type { ReactElement } from 'react';

import type { Reminder } from '../../domain/reminder';
import { useLocalizer } from '../../hooks/useLocalizer';
import { FieldRow } from '../FieldRow';
import { Section } from '../Section';
import { Text } from '../Text';

export function NotifyTimeRow({ reminder: { notifyTime, leadDays } }: { reminder: Reminder }): ReactElement {
  const { t, formatTime } = useLocalizer();
  const time = formatTime(notifyTime);
  return (
    <FieldRow
      icon="notifications-outline"
      label={t('detail.remindsYou')}
      value={leadDays > 0 ? t('detail.timeAndLead', { time, lead: t('dates.daysBefore', { count: leadDays }) }) : time}
    />
  );
}

/** Hidden while `notes` is empty. */
export function NotesSection({ notes }: { notes: string }): ReactElement | null {
  const { t } = useLocalizer();
  if (notes === '') return null;
  return (
    <Section title={t('editor.notes')}>
      <Text selectable>{notes}</Text>
    </Section>
  );
}
