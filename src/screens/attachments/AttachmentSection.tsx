export function AttachmentSection(_props: { reminderId: string }): null {
  return null;
}
