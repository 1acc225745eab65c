import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePermissionActions, type PermissionAction } from './usePermissionActions';
import { Button } from '../../components/Button';
import { FieldRow } from '../../components/FieldRow';
import { Icon, type IconName } from '../../components/Icon';
import { Section } from '../../components/Section';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { NotifierStatus } from '../../services/notifier/notifier';
import { useTheme } from '../../theme';

interface PermissionRowProps {
  icon: IconName;
  label: string;
  hint: string;
  isGranted: boolean;
  action: PermissionAction | undefined;
}

function PermissionRow({ isGranted, action, ...rowProps }: PermissionRowProps): ReactElement {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const checkMark = (
    <View accessible role="img" aria-label={t('notifications.permissions.allowed')}>
      <Icon name="checkmark-circle" size={24} color={colors.ring} />
    </View>
  );
  return (
    <FieldRow {...rowProps} trailing={isGranted && checkMark} isExpanded={action !== undefined}>
      {action && (
        <Button
          isCompact
          label={action.label}
          accessibilityLabel={t('notifications.permissions.actionLabel', {
            name: rowProps.label,
            action: action.label,
          })}
          onPress={action.onPress}
        />
      )}
    </FieldRow>
  );
}

export function PermissionSection({ status }: { status: NotifierStatus }): ReactElement {
  const { t } = useLocalizer();
  const actions = usePermissionActions();
  const { permission, urgentMode, hasExactAlarmPermission, isExemptFromHibernation } = status;
  return (
    <Section title={t('notifications.permissions.title')}>
      <PermissionRow
        icon="notifications-outline"
        label={t('notifications.permissions.notifications')}
        hint={t(`notifications.permissions.${permission === 'granted' ? 'notificationsOn' : 'notificationsOff'}`)}
        isGranted={permission === 'granted'}
        action={actions.notifications}
      />
      {hasExactAlarmPermission !== null && (
        <PermissionRow
          icon="time-outline"
          label={t('notifications.permissions.exact')}
          hint={t(`notifications.permissions.${hasExactAlarmPermission ? 'exactOn' : 'exactOff'}`)}
          isGranted={hasExactAlarmPermission}
          action={actions.exactAlarms}
        />
      )}
      {isExemptFromHibernation !== null && (
        <PermissionRow
          icon="infinite-outline"
          label={t('notifications.permissions.hibernation')}
          hint={t(`notifications.permissions.${isExemptFromHibernation ? 'hibernationExempt' : 'hibernationPossible'}`)}
          isGranted={isExemptFromHibernation}
          action={actions.hibernation}
        />
      )}
      <PermissionRow
        icon="alarm-outline"
        label={t('notifications.permissions.urgent')}
        hint={t(`notifications.urgentModes.${urgentMode}`)}
        isGranted={urgentMode !== 'timeSensitive'}
        action={actions.urgent}
      />
    </Section>
  );
}
