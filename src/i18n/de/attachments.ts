import type { attachments as english } from '../en/attachments';

export const attachments: typeof english = {
  title: 'Anhänge',
  attach: 'Anhängen',
  attachHint: 'Foto oder PDF, bis 20 MB',
  sources: {
    camera: 'Foto aufnehmen',
    library: 'Foto auswählen',
    document: 'PDF auswählen',
  },
  photoName: 'Foto {{date}}',
  kinds: { image: 'Foto', pdf: 'PDF' },
  kilobytes: '{{size}} KB',
  megabytes: '{{size}} MB',
  remove: '{{fileName}} entfernen',
  added: 'Angehängt',
  deleted: 'Anhang gelöscht',
  saveFailed: 'Gespeichert, aber ohne die Änderungen an den Anhängen. Versuch es noch einmal.',
  refusals: {
    tooLarge: 'Diese Datei ist größer als 20 MB. Wähle eine kleinere.',
    unsupportedType: 'Diese Datei ist weder Foto noch PDF. Wähle eine andere.',
  },
  cameraDeniedTitle: 'Kein Zugriff auf die Kamera',
  cameraDeniedMessage: 'Erlaube ihn, um ein Foto aufzunehmen.',
  elsewhere: 'Auf einem anderen Gerät',
  elsewhereMessage:
    'Dateien bleiben auf dem Gerät, auf dem sie angehängt wurden. Öffne sie dort oder hol sie mit einem Export hierher.',
  share: 'Teilen oder speichern',
  page: 'Seite {{position}} von {{total}}',
  previousPage: 'Vorherige Seite',
  nextPage: 'Nächste Seite',
  noPreviewTitle: 'Keine Vorschau',
  noPreviewMessage: 'Diese Datei hat vielleicht ein Passwort. Du kannst sie in einer anderen App öffnen.',
  unreadableTitle: 'Diese Datei lässt sich nicht öffnen',
  unreadableMessage: 'Sie ist vielleicht beschädigt. Versuch es noch einmal oder hänge sie neu an.',
  missingTitle: 'Anhang nicht gefunden',
  missingMessage: 'Er wurde gelöscht.',
};
