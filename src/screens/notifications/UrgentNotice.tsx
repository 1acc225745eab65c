import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePermissionActions } from './usePermissionActions';
import { Banner } from '../../components/Banner';
import { useAppState } from '../../hooks/useAppState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme';

/** Warns in the editor when an urgent reminder would not ring in silent mode. */
export function UrgentNotice(): ReactElement | null {
  const { t } = useLocalizer();
  const urgentMode = useAppState((state) => state.notifications.status?.urgentMode);
  const action = usePermissionActions().urgent;
  if (urgentMode !== 'timeSensitive') return null;
  return (
    <View style={styles.notice}>
      <Banner
        icon="volume-mute-outline"
        title={t('notifications.urgentNotice.title')}
        message={t(action ? 'notifications.urgentNotice.needsPermission' : 'notifications.urgentNotice.unsupported')}
        action={action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.lg },
});
