import type { ReactElement } from 'react';

import type { EditorPartProps } from './editorFields';
import { PlusBadge } from '../../components/Badge';
import { ChipGroup } from '../../components/ChipGroup';
import { FieldRow, SwitchRow } from '../../components/FieldRow';
import { LeadDaysField } from '../../components/reminder/LeadDaysField';
import { NotifyTimeField } from '../../components/reminder/NotifyTimeField';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { MAX_NAG_MINUTES, MIN_NAG_MINUTES } from '../../domain/reminder';
import { useLocalizer } from '../../hooks/useLocalizer';
import { usePlusGate } from '../../hooks/usePlusGate';
import { describeNagInterval } from '../../i18n/describeSchedule';
import { UrgentNotice } from '../notifications/UrgentNotice';

const NAG_PRESETS = [MIN_NAG_MINUTES, 30, 60, 120, MAX_NAG_MINUTES];

function NagField({ draft, onChange, getExpansion }: EditorPartProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { access, runWithPlus } = usePlusGate('nagging');
  const { isExpanded, onPress } = getExpansion('nag');
  const nagMinutes = access === 'available' ? draft.nagMinutes : null;
  const describeOption = (minutes: number | null): string =>
    minutes ? describeNagInterval(localizer, minutes) : t('common.off');
  return (
    <FieldRow
      icon="sync-outline"
      label={t('editor.nag')}
      badge={access !== 'available' && <PlusBadge />}
      value={describeOption(nagMinutes)}
      isValueMuted={!nagMinutes}
      isExpanded={isExpanded}
      onPress={() => runWithPlus(onPress)}
    >
      <ChipGroup
        label={t('editor.nag')}
        options={[null, ...NAG_PRESETS].map((value) => ({ value, label: describeOption(value) }))}
        value={nagMinutes}
        onChange={(value) => onChange({ nagMinutes: value })}
      />
      <Text variant="caption" color="textSecondary">
        {t('editor.nagHint')}
      </Text>
    </FieldRow>
  );
}

export function NotificationSection(props: EditorPartProps): ReactElement {
  const { draft, onChange, getExpansion } = props;
  const { t } = useLocalizer();
  return (
    <Section title={t('editor.notification')}>
      <NotifyTimeField
        value={draft.notifyTime}
        onChange={(notifyTime) => onChange({ notifyTime })}
        {...getExpansion('time')}
      />
      <LeadDaysField
        label={t('editor.earlyNotice')}
        value={draft.leadDays}
        onChange={(leadDays) => onChange({ leadDays })}
        {...getExpansion('lead')}
      />
      <SwitchRow
        icon="alarm-outline"
        label={t('editor.urgent')}
        hint={t('editor.urgentHint')}
        isOn={draft.urgent}
        onChange={(urgent) => onChange({ urgent })}
      />
      {draft.urgent && <UrgentNotice />}
      <NagField {...props} />
    </Section>
  );
}
