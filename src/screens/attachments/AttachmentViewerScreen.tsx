export function AttachmentViewerScreen(): null {
  return null;
}
