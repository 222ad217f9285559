export default {
  tagline: 'Vos graines, et quand les semer',
  emailTitle: 'Se connecter ou commencer',
  emailMessage:
    'Saisissez votre adresse e-mail pour recevoir un code. Aucun mot de passe n’est nécessaire.',
  emailLabel: 'Adresse e-mail',
  sendCode: 'Envoyer le code',
  codeTitle: 'Consultez vos e-mails',
  codeMessage:
    'Saisissez le code à 6 chiffres envoyé à {{email}}. Il est valable 10 minutes.',
  codeLabel: 'Code à 6 chiffres',
  signIn: 'Se connecter',
  changeAddress: 'Changer d’adresse',
  resend: 'Renvoyer le code',
  resendCountdown: 'Renvoyer dans {{time}}',
  codeResent: 'Un nouveau code est en route',
  offlineTitle: 'Une connexion est nécessaire',
  offlineMessage:
    'Une fois votre compte ouvert, Sowshelf fonctionne hors ligne.',
  sessionExpired:
    'Reconnectez-vous. Vos modifications sont conservées sur ce téléphone et seront ensuite synchronisées.',
  failure: {
    invalidEmail: 'Saisissez une adresse comme nom@example.com',
    wrongCode:
      'Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un autre.',
    rateLimited: 'Trop de tentatives. Patientez un moment, puis réessayez.',
    mailUnavailable:
      'L’e-mail n’a pas pu être envoyé. Réessayez dans quelques minutes.',
    unexpected: 'Un problème est survenu de notre côté. Veuillez réessayer.',
  },
  notice: {
    syncTimeout:
      'La connexion est lente. Vos modifications sont enregistrées sur ce téléphone.',
    syncFailed:
      'Synchronisation impossible. Vos modifications sont enregistrées sur ce téléphone.',
    changeRejected:
      'Une modification n’a pas été synchronisée. Voir dans les réglages.',
    storageWriteFailed:
      'Enregistrement impossible sur ce téléphone. Libérez de l’espace ; Sowshelf continue d’essayer.',
  },
  loading: 'Ouverture de votre grainothèque',
  loadFailedTitle: 'Votre grainothèque ne s’est pas ouverte',
  loadFailedMessage:
    'Rien n’a été modifié ni supprimé. Si cela se reproduit, redémarrez votre téléphone et cherchez une mise à jour de Sowshelf.',
  crashTitle: 'Un problème est survenu',
  crashMessage: 'Vos sachets et semis enregistrés sont en sécurité.',
};
