import { useCallback, type ReactElement } from 'react';
import { Image, View } from 'react-native';

import { loadThumbnail, renderThumbnail } from '../../commands/attachments/attachmentFiles';
import type { NewAttachment } from '../../commands/attachments/pickAttachment';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import type { Attachment } from '../../domain/attachment';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import { describeFileSize } from '../../i18n/describeFileSize';
import { createStyles, radius, spacing, useTheme } from '../../theme';

const THUMBNAIL_SIZE = 56;
const KIND_ICONS = { image: 'image-outline', pdf: 'document-text-outline' } as const;

interface AttachmentRowProps {
  attachment: Attachment | NewAttachment;
  onOpen?: () => void;
  onRemove?: () => void;
}

export function AttachmentRow({ attachment, onOpen, onRemove }: AttachmentRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const services = useServices();
  const localizer = useLocalizer();
  const { t } = localizer;
  const { fileName, kind, sizeBytes } = attachment;
  const loadUri = useCallback(
    () =>
      'bytes' in attachment
        ? renderThumbnail(services, attachment.kind, attachment.bytes)
        : loadThumbnail(services, attachment),
    [services, attachment],
  );
  const [thumbnail] = useAsyncValue('loadThumbnail', loadUri);
  const uri = thumbnail.status === 'loaded' ? thumbnail.value : undefined;
  const isElsewhere = uri === null;
  const details = isElsewhere
    ? t('attachments.elsewhere')
    : `${t(`attachments.kinds.${kind}`)} · ${describeFileSize(localizer, sizeBytes)}`;

  const content = (
    <>
      <View aria-hidden style={styles.thumbnail}>
        {uri ? (
          <Image source={{ uri }} accessibilityIgnoresInvertColors style={styles.image} />
        ) : (
          <Icon name={isElsewhere ? 'phone-portrait-outline' : KIND_ICONS[kind]} color={colors.textSecondary} />
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="row" numberOfLines={2}>
          {fileName}
        </Text>
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
      </View>
      {onOpen && <Icon name="chevron-forward" size={18} color={colors.outline} />}
    </>
  );

  if (onOpen) {
    return (
      <Pressable aria-label={`${fileName}, ${details}`} pressedScale={1} onPress={onOpen} style={styles.row}>
        {content}
      </Pressable>
    );
  }
  return (
    <View style={styles.row}>
      {content}
      {onRemove && (
        <View style={styles.remove}>
          <IconButton
            icon="close-circle"
            color={colors.outline}
            label={t('attachments.remove', { fileName })}
            onPress={onRemove}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.inset,
  },
  image: { width: '100%', height: '100%' },
  texts: { flex: 1, gap: 1 },
  remove: { marginRight: -10 },
}));
