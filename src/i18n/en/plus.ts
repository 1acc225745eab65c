export const plus = {
  title: 'Rondo Plus',
  tagline: 'Still no account, no ads, no tracking',
  loading: 'Loading prices',
  plan: 'Plan',
  saving: 'Save {{percent}}%',
  restoreLabel: 'Restore purchases',
  activated: 'Rondo Plus is active. Thank you!',
  acknowledge: 'Got it',
  subscribed: 'You have Rondo Plus',
  manage: 'Manage subscription',
  manageHint: { appStore: 'Change or cancel it in the App Store', googlePlay: 'View or cancel it in Google Play' },
  manageFailed: 'The store didn’t open. You can manage the subscription in your store account.',
  stores: { appStore: 'App Store', googlePlay: 'Google Play' },
  card: {
    offer: 'Sharing, contracts, colours and more',
    lapsed: 'Your plan has ended. Your data is still here.',
  },
  features: {
    attachments: {
      title: 'Photos and PDFs on a reminder',
      description: 'Keep the manual or the receipt with the job, encrypted on this device.',
    },
    sharing: {
      title: 'Share lists, free for those you invite',
      description: 'One of you ticks it off and everyone sees it. End-to-end encrypted.',
    },
    nagging: {
      title: 'Nagging until it is done',
      description: 'Rondo reminds you again, as often as every 15 minutes.',
    },
    contracts: {
      title: 'Contracts and notice periods',
      description: 'A reminder before the last day to cancel, with the e-mail ready to send.',
    },
    cloudSync: {
      title: 'Encrypted iCloud sync',
      description: 'The same reminders on iPhone and iPad, through your own iCloud.',
    },
    voice: { title: 'Reminders by voice', description: 'Say what and when. Dictation stays on this device.' },
    themes: {
      title: 'Colour themes and app icons',
      description: 'Six themes in light and dark, eight icons.',
    },
  },
  plans: {
    yearly: {
      name: 'Yearly',
      summary: 'Billed yearly',
      action: 'Subscribe yearly',
      terms: '{{price}} a year. Renews until you cancel.',
      status: 'Yearly plan',
    },
    monthly: {
      name: 'Monthly',
      summary: 'Billed monthly',
      action: 'Subscribe monthly',
      terms: '{{price}} a month. Renews until you cancel.',
      status: 'Monthly plan',
    },
    lifetime: {
      name: 'Lifetime',
      summary: 'Pay once',
      action: 'Buy Plus',
      terms: '{{price}} once. No subscription.',
      status: 'Lifetime purchase',
    },
  },
  trial: {
    summary_one: 'First day free',
    summary_other: 'First {{count}} days free',
    action_one: 'Start 1 day free',
    action_other: 'Start {{count}} days free',
    terms_one: '1 day free, then {{priceTerms}}',
    terms_other: '{{count}} days free, then {{priceTerms}}',
    end: 'Free trial ends on {{date}}',
  },
  notices: {
    unavailable: {
      title: 'The store isn’t available',
      message: 'Check your connection and that you are signed in to the store.',
    },
    pending: {
      title: 'Your purchase is waiting',
      message: 'It needs approval or payment. Plus starts by itself once the store confirms it.',
    },
    purchaseFailed: {
      title: 'The purchase didn’t finish',
      message: 'Check your connection and try again. If you have paid, tap Restore.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'This store account has no active Plus. Did you buy it with another one?',
    },
    restoreFailed: {
      title: 'Couldn’t restore',
      message: 'The store didn’t answer. Check your connection and try again.',
    },
  },
  terms: {
    title: 'Terms',
    payment: {
      title: 'Payment',
      text: 'Plus is charged to your {{store}} account, at the price shown before you confirm. It works on every device that uses this account. The store’s terms apply, also to refunds.',
    },
    renewal: {
      title: 'Renewal and cancelling',
      text: 'A monthly or yearly plan renews automatically unless you cancel at least 24 hours before the period ends. Cancel in your {{store}} account; deleting Rondo does not cancel it. You keep Plus until the paid period ends.',
    },
    trial: {
      title: 'Free trial',
      text: 'The store offers the trial once per account. It becomes a paid yearly plan unless you cancel at least 24 hours before it ends.',
    },
    lifetime: { title: 'Lifetime', text: 'You pay once and nothing renews.' },
    lapse: {
      title: 'When Plus ends',
      text: 'Nothing is deleted and your reminders still ring, those for contracts too. You can view, export and delete contracts and attachments. Shared lists keep syncing but take no new reminders. Your colour and icon stay. The other Plus features stop.',
    },
  },
  privacy: {
    title: 'Privacy',
    subtitle: 'No account, no ads, no tracking',
    storage: {
      title: 'Your data stays on this device',
      text: 'Reminders, history, attachments and automatic backups are stored encrypted on this device. We cannot read them and hold no copy that could restore them. Rondo contains no analytics.',
    },
    notifications: {
      title: 'Notifications and widgets',
      text: 'Notifications are scheduled on this device. They only say “You have a reminder”, unless you turn titles on; then the system stores those titles too. Widgets read the next titles from a file on this device that Rondo does not encrypt. With app lock on, they show no titles.',
    },
    recognition: {
      title: 'Dictation and documents',
      text: 'Rondo recognises dictation and reads documents on this device and uploads neither. If you use the system’s voice assistant, its own privacy terms apply to what you say.',
    },
    sharing: {
      title: 'Shared lists',
      text: 'Only when you share or join a list does Rondo contact its server. The list is end-to-end encrypted: its key is in the invitation and never reaches the server. The server sees random identifiers, the time and size of changes, and your IP address. Anyone with a valid invitation can read the list and the names of its members. Attachments are not uploaded.',
    },
    iCloud: {
      title: 'iCloud sync',
      text: 'If you turn it on, reminders are encrypted on this device and stored in your own iCloud. The key is in your iCloud Keychain. We have no access to either.',
    },
    exports: {
      title: 'Calendar and exports',
      text: 'Calendar sync is off until you turn it on. It writes titles and dates, never notes, and anyone who can see that calendar can read them. A CSV export is not encrypted. The export for a new phone is encrypted with your passphrase.',
    },
    deletion: {
      title: 'Deleting',
      text: 'The trash is emptied after 30 days, and only the last 7 automatic backups are kept. Deleting Rondo removes your reminders from this device. What you shared, synced or exported stays where it is.',
    },
    purchases: {
      title: 'Purchases',
      appStore:
        'Apple handles the payment. Rondo asks the App Store which plan you have, and never sees your name or payment details.',
      googlePlay:
        'Google handles the payment. Rondo asks Google Play which plan you have, and never sees your name or payment details. Google’s billing library may send its own diagnostics to Google. They contain no reminders.',
    },
  },
};
