export const en = {
  languageName: 'English',
  tagline: 'Your seed packets and your sowing season',
  mail: {
    validity:
      'The code works once, for 10 minutes. Don’t share it with anyone.',
    signIn: {
      subject: code => `${code} is your Sowshelf sign-in code`,
      heading: 'Your sign-in code',
      instruction: 'Enter this code in the Sowshelf app to sign in:',
      unrequested:
        'Didn’t ask for a code? You can ignore this e-mail. No one can sign in without it.',
    },
    accountDeletion: {
      subject: code => `${code} is your code to delete your Sowshelf account`,
      heading: 'Delete your account',
      instruction:
        'Enter this code on the deletion page to delete your Sowshelf account for good:',
      unrequested:
        'Didn’t ask for this? You can ignore this e-mail. Nothing is deleted without the code.',
    },
  },
  accountDeletion: {
    title: 'Delete your account',
    consequence:
      'This deletes your Sowshelf account with all its packets, photos, plans and settings. It cannot be undone.',
    instruction:
      'Enter the address you sign in with and we’ll e-mail you a code to confirm. You can also delete your account in the app, under Settings.',
    emailLabel: 'E-mail address',
    sendCode: 'Send me a code',
    codeSent: email => `We sent a six-digit code to ${email}.`,
    codeLabel: 'Code',
    confirm: 'Delete my account for good',
    requestNewCode: 'Ask for a new code',
    deleted: {
      title: 'Your account is deleted',
      text: email =>
        `The account of ${email} is gone, with its packets, photos, plans and settings. Uninstall the app to remove what is still on your phone.`,
    },
    noAccount: {
      title: 'Nothing to delete',
      text: email => `There is no Sowshelf account for ${email}.`,
    },
    errors: {
      validation_failed: 'Enter a valid e-mail address.',
      invalid_code: 'That code is wrong or has expired.',
      rate_limited: 'Too many attempts. Please try again later.',
      mail_unavailable:
        'We can’t send e-mail right now. Try again in a few minutes.',
      other: 'Something went wrong. Please try again.',
    },
  },
  privacy: {
    title: 'Privacy',
    introduction:
      'Sowshelf keeps what it needs to show your seeds on all your devices. It has no advertising or tracking, and your data is never sold.',
    sections: [
      {
        heading: 'What we store',
        text: 'Your e-mail address, and the packets, photos, scanned text, plans and settings that you save, including your time zone and frost dates. Only your account can open them in the app.',
      },
      {
        heading: 'What happens on your phone',
        text: 'Packet photos are read on your phone with Google ML Kit, which sends Google technical usage data but not your photos or their text. Location data is removed from a photo before it is saved. Reminders and spreadsheet imports are handled on your phone too.',
      },
      {
        heading: 'Signing in',
        text: 'Our e-mail provider receives your address to deliver your codes. To prevent abuse, we count attempts for each e-mail and IP address, in scrambled form, for about a day.',
      },
      {
        heading: 'Crash reports',
        text: 'When the app fails, it sends a report to Google Firebase Crashlytics with the error, the phone model, the system version and an installation ID. Reports do not contain your address, notes or photos.',
      },
      {
        heading: 'How long we keep it',
        text: 'Until you delete it. Deleting your account, in Settings or on this site, removes your data from our server at once. Backups expire within 30 days.',
      },
      {
        heading: 'Your rights',
        text: 'You can view, correct, export and delete your data in the app. You can also ask us for a copy, object to its use, or complain to your data protection authority.',
      },
    ],
    contact: 'Contact',
  },
};
