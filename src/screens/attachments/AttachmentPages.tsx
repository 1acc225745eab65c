import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ZoomableImage } from './ZoomableImage';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { ScrollBody } from '../../components/ScreenParts';
import { Text } from '../../components/Text';
import type { Attachment, AttachmentKind } from '../../domain/attachment';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import type { AttachmentRenderer } from '../../services/attachmentRenderer/attachmentRenderer';
import { spacing } from '../../theme';

/** About 220 dpi for an A4 page, which keeps small print legible when zoomed. */
const PAGE_PIXEL_SIZE = 2560;

async function renderPage(
  renderer: AttachmentRenderer,
  kind: AttachmentKind,
  bytes: Uint8Array,
  pageIndex: number,
): Promise<{ uri: string; pageIndex: number; pageCount: number }> {
  if (kind === 'image') return { uri: await renderer.renderImage(bytes, PAGE_PIXEL_SIZE), pageIndex, pageCount: 1 };
  const pageCount = await renderer.countPdfPages(bytes);
  return { uri: await renderer.renderPdfPage(bytes, pageIndex, PAGE_PIXEL_SIZE), pageIndex, pageCount };
}

interface AttachmentPagesProps {
  attachment: Attachment;
  bytes: Uint8Array;
  onShare: () => void;
}

export function AttachmentPages({
  attachment: { kind, fileName },
  bytes,
  onShare,
}: AttachmentPagesProps): ReactElement {
  const { t } = useLocalizer();
  const { attachmentRenderer } = useServices();
  const [pageIndex, setPageIndex] = useState(0);
  const loadPage = useCallback(
    () => renderPage(attachmentRenderer, kind, bytes, pageIndex),
    [attachmentRenderer, kind, bytes, pageIndex],
  );
  const [page] = useAsyncValue('renderAttachment', loadPage);

  if (page.status === 'loading') return <LoadingState />;
  if (page.status === 'failed') {
    return (
      <ScrollBody>
        <EmptyState
          icon="eye-off-outline"
          title={t('attachments.noPreviewTitle')}
          message={t('attachments.noPreviewMessage')}
          action={{ label: t('attachments.share'), onPress: onShare }}
        />
      </ScrollBody>
    );
  }

  const { uri, pageCount } = page.value;
  const turnPage = (direction: 1 | -1): void =>
    setPageIndex((index) => Math.min(pageCount - 1, Math.max(0, index + direction)));

  return (
    <>
      <ZoomableImage key={page.value.pageIndex} uri={uri} label={fileName} onSwipe={turnPage} />
      {pageCount > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-back"
            label={t('attachments.previousPage')}
            disabled={pageIndex === 0}
            onPress={() => turnPage(-1)}
          />
          <Text variant="label" aria-live="polite">
            {t('attachments.page', { position: pageIndex + 1, total: pageCount })}
          </Text>
          <IconButton
            icon="chevron-forward"
            label={t('attachments.nextPage')}
            disabled={pageIndex === pageCount - 1}
            onPress={() => turnPage(1)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xl, padding: spacing.sm },
});
