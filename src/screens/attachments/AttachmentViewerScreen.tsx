import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AttachmentPages } from './AttachmentPages';
import { readAttachmentFile, shareAttachmentFile } from '../../commands/attachments/attachmentFiles';
import { deleteAttachment } from '../../commands/attachments/changeAttachments';
import type { ButtonProps } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { ScrollBody } from '../../components/ScreenParts';
import { Text } from '../../components/Text';
import { useAppState } from '../../hooks/useAppState';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useCommand } from '../../hooks/useCommand';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { createStyles, spacing } from '../../theme';

function Notice(props: { icon: IconName; title: string; message: string; action?: ButtonProps }): ReactElement {
  return (
    <ScrollBody>
      <EmptyState {...props} />
    </ScrollBody>
  );
}

/** Viewing, sharing and deleting need no Plus, so that they outlast a subscription. */
export function AttachmentViewerScreen({ route, navigation }: ScreenProps<'AttachmentViewer'>): ReactElement {
  const { attachmentId } = route.params;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const services = useServices();
  const { t } = useLocalizer();
  const { runCommand, runUndoable } = useCommand();
  const attachment = useAppState((state) => state.attachments.get(attachmentId));
  const loadBytes = useCallback(() => readAttachmentFile(services, attachmentId), [services, attachmentId]);
  const [content, reloadContent] = useAsyncValue('readAttachmentFile', loadBytes);
  const bytes = content.status === 'loaded' ? content.value : null;

  function shareContent(): void {
    if (attachment && bytes) void runCommand(() => shareAttachmentFile(services, attachment, bytes));
  }

  function deleteAndLeave(): void {
    navigation.goBack();
    void runUndoable(
      (context) => deleteAttachment(context, attachmentId),
      () => t('attachments.deleted'),
    );
  }

  function renderContent(): ReactElement {
    if (!attachment) {
      return <Notice icon="attach" title={t('attachments.missingTitle')} message={t('attachments.missingMessage')} />;
    }
    if (bytes) return <AttachmentPages attachment={attachment} bytes={bytes} onShare={shareContent} />;
    if (content.status === 'loading') return <LoadingState />;
    if (content.status === 'loaded') {
      return (
        <Notice
          icon="phone-portrait-outline"
          title={t('attachments.elsewhere')}
          message={t('attachments.elsewhereMessage')}
        />
      );
    }
    return (
      <Notice
        icon="alert-circle-outline"
        title={t('attachments.unreadableTitle')}
        message={t('attachments.unreadableMessage')}
        action={{ label: t('common.tryAgain'), onPress: reloadContent }}
      />
    );
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.bar}>
        <IconButton icon="close" size={26} label={t('common.close')} onPress={() => navigation.goBack()} />
        <Text variant="subheading" role="heading" numberOfLines={1} ellipsizeMode="middle" style={styles.title}>
          {attachment?.fileName}
        </Text>
        {attachment && bytes && (
          <IconButton icon="share-outline" label={t('attachments.share')} onPress={shareContent} />
        )}
        {attachment && <IconButton icon="trash-outline" label={t('common.delete')} onPress={deleteAndLeave} />}
      </View>
      {renderContent()}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
}));
