import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppMark } from '../../components/AppMark';
import { Text } from '../../components/Text';
import { useLocalizer } from '../../hooks/useLocalizer';
import { createStyles, radius, spacing } from '../../theme';

/** A drawing of a notification, with or without the reminder's title. */
export function NotificationPreview({
  isGeneric,
  hasButtons,
}: {
  isGeneric: boolean;
  hasButtons?: boolean;
}): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  return (
    <View style={styles.card}>
      <View style={styles.message}>
        <AppMark size={38} />
        <View style={styles.texts}>
          <Text variant="label">{t(isGeneric ? 'notifications.genericTitle' : 'onboarding.exampleTitle')}</Text>
          {!isGeneric && (
            <Text variant="caption" color="textSecondary">
              {t('notifications.body.today.task')}
            </Text>
          )}
        </View>
      </View>
      {hasButtons && (
        <View style={styles.buttons}>
          <Text variant="label" style={styles.button}>
            {t('notifications.actions.done')}
          </Text>
          <View style={styles.divider} />
          <Text variant="label" style={styles.button}>
            {t('notifications.actions.snooze')}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { borderRadius: radius.card, backgroundColor: colors.card, boxShadow: `0 4px 16px -6px ${colors.shadow}` },
  message: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  texts: { flex: 1 },
  buttons: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, borderTopColor: colors.separator },
  divider: { width: 1, alignSelf: 'stretch', backgroundColor: colors.separator },
  button: { flex: 1, paddingVertical: spacing.lg, paddingHorizontal: spacing.xs, textAlign: 'center' },
}));
