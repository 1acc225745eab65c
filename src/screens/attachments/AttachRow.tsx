import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import {
  pickAttachment,
  type AttachmentSource,
  type NewAttachment,
  type PickRefusal,
} from '../../commands/attachments/pickAttachment';
import { ActionSheet } from '../../components/ActionSheet';
import { PlusBadge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { FieldRow } from '../../components/FieldRow';
import { Icon, type IconName } from '../../components/Icon';
import { useToday } from '../../hooks/useAppState';
import { useCommand } from '../../hooks/useCommand';
import { useLocalizer } from '../../hooks/useLocalizer';
import { usePlusGate } from '../../hooks/usePlusGate';
import { useServices } from '../../hooks/useServices';
import { spacing, useTheme } from '../../theme';

const SOURCES: { source: AttachmentSource; icon: IconName }[] = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
  { source: 'document', icon: 'document-text-outline' },
];

/** Offers the sources of an attachment, or the paywall, and shows why a file was refused. */
export function AttachRow({ onPick }: { onPick: (attachment: NewAttachment) => void }): ReactElement {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const { links } = useServices();
  const { runCommand } = useCommand();
  const { access, runWithPlus } = usePlusGate('attachments');
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const [refusal, setRefusal] = useState<PickRefusal | null>(null);

  async function pickFrom(source: AttachmentSource): Promise<void> {
    setRefusal(null);
    setIsPicking(true);
    const photoName = t('attachments.photoName', { date: today });
    const outcome = await runCommand((context) => pickAttachment(context, source, photoName));
    setIsPicking(false);
    if (!outcome.isSuccess) return;
    if (outcome.value.status === 'picked') onPick(outcome.value.attachment);
    if (outcome.value.status === 'refused') setRefusal(outcome.value.reason);
  }

  return (
    <>
      <FieldRow
        icon="attach"
        label={t('attachments.attach')}
        hint={t('attachments.attachHint')}
        badge={access !== 'available' && <PlusBadge />}
        trailing={isPicking ? <ActivityIndicator color={colors.ring} /> : <Icon name="add" />}
        error={refusal && refusal !== 'cameraDenied' ? t(`attachments.refusals.${refusal}`) : undefined}
        onPress={() => runWithPlus(() => setIsSheetOpen(true))}
      />
      {refusal === 'cameraDenied' && (
        <View style={styles.banner}>
          <Banner
            icon="camera-outline"
            title={t('attachments.cameraDeniedTitle')}
            message={t('attachments.cameraDeniedMessage')}
            action={{ label: t('common.openSettings'), onPress: () => void runCommand(links.openSystemSettings) }}
          />
        </View>
      )}
      {isSheetOpen && (
        <ActionSheet
          title={t('attachments.attach')}
          onClose={() => setIsSheetOpen(false)}
          actions={SOURCES.map(({ source, icon }) => ({
            icon,
            label: t(`attachments.sources.${source}`),
            onPress: () => void pickFrom(source),
          }))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.lg },
});
