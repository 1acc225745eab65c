export interface Invitation {
  shareId: string;
  token: string;
  /** The list key in base64url. */
  key: string;
}

const INVITATION_PATTERN = /\/join\/?#v1\.([\w-]{22})\.([\w-]{43})\.([\w-]{43})(?![\w-])/;

/** All three values are in the fragment, which a browser does not send to the server. */
export function formatInvitationUrl(serverUrl: string, { shareId, token, key }: Invitation): string {
  return `${serverUrl}/join#v1.${shareId}.${token}.${key}`;
}

/** Finds an invitation in a link or in a pasted message. The link's host is ignored and never contacted. */
export function parseInvitation(text: string): Invitation | null {
  const [, shareId, token, key] = INVITATION_PATTERN.exec(text) ?? [];
  return shareId && token && key ? { shareId, token, key } : null;
}

/** Also matches a damaged invitation, so that the app can explain it. */
export function isJoinUrl(url: string): boolean {
  return /^rondo:\/\/join(?:$|[/?#])/i.test(url);
}
