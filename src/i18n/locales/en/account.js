export default {
  tagline: 'Your seed packets, and when to sow them',
  emailTitle: 'Sign in or get started',
  emailMessage:
    'Enter your e-mail address and we will send you a code. No password needed.',
  emailLabel: 'E-mail address',
  sendCode: 'Send code',
  codeTitle: 'Check your inbox',
  codeMessage:
    'Enter the 6-digit code we sent to {{email}}. It works for 10 minutes.',
  codeLabel: '6-digit code',
  signIn: 'Sign in',
  changeAddress: 'Change address',
  resend: 'Send again',
  resendCountdown: 'Send again in {{time}}',
  codeResent: 'A new code is on its way',
  offlineTitle: 'Connect to sign in',
  offlineMessage: 'Sowshelf works offline once you are signed in.',
  sessionExpired:
    'Please sign in again. Your changes are safe on this phone and will sync when you do.',
  failure: {
    invalidEmail: 'Enter an address like name@example.com',
    wrongCode:
      'That code is wrong or has expired. Check it, or send a new one.',
    rateLimited: 'Too many tries. Wait a while, then try again.',
    mailUnavailable:
      'We could not send the e-mail. Try again in a few minutes.',
    unexpected: 'Something went wrong on our side. Please try again.',
  },
  notice: {
    syncTimeout:
      'The connection is slow. Your changes are saved on this phone.',
    syncFailed: 'Could not sync. Your changes are saved on this phone.',
    changeRejected: 'A change could not be synced. See Sync in Settings.',
    storageWriteFailed:
      'Could not save to this phone. Free up some space; Sowshelf keeps trying.',
  },
  loading: 'Opening your library',
  loadFailedTitle: 'Your library did not open',
  loadFailedMessage:
    'Nothing has been changed or deleted. If it happens again, restart your phone and check for an update of Sowshelf.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your saved packets and plans are safe.',
};
