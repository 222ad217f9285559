export const fr = {
  languageName: 'Français',
  tagline: 'Vos sachets de graines et votre saison de semis',
  mail: {
    validity:
      'Ce code ne sert qu’une fois et reste valable 10 minutes. Ne le partagez pas.',
    signIn: {
      subject: code => `${code} est votre code de connexion Sowshelf`,
      heading: 'Votre code de connexion',
      instruction:
        'Saisissez ce code dans l’application Sowshelf pour vous connecter\u00a0:',
      unrequested:
        'Vous n’avez pas demandé de code\u00a0? Ignorez cet e-mail. Personne ne peut se connecter sans ce code.',
    },
    accountDeletion: {
      subject: code =>
        `${code} est votre code pour supprimer votre compte Sowshelf`,
      heading: 'Supprimer votre compte',
      instruction:
        'Saisissez ce code sur la page de suppression pour supprimer définitivement votre compte Sowshelf\u00a0:',
      unrequested:
        'Vous n’avez rien demandé\u00a0? Ignorez cet e-mail. Rien ne sera supprimé sans ce code.',
    },
  },
  accountDeletion: {
    title: 'Supprimer votre compte',
    consequence:
      'Votre compte Sowshelf sera supprimé avec tous ses sachets, photos, semis et réglages. Cette action est irréversible.',
    instruction:
      'Saisissez votre adresse de connexion et nous vous enverrons un code de confirmation. Vous pouvez aussi supprimer votre compte dans les Réglages de l’application.',
    emailLabel: 'Adresse e-mail',
    sendCode: 'M’envoyer un code',
    codeSent: email => `Nous avons envoyé un code à six chiffres à ${email}.`,
    codeLabel: 'Code',
    confirm: 'Supprimer définitivement mon compte',
    requestNewCode: 'Demander un nouveau code',
    deleted: {
      title: 'Votre compte est supprimé',
      text: email =>
        `Le compte de ${email} a été supprimé avec ses sachets, photos, semis et réglages. Désinstallez l’application pour effacer ce qui reste sur votre téléphone.`,
    },
    noAccount: {
      title: 'Rien à supprimer',
      text: email => `Il n’existe aucun compte Sowshelf pour ${email}.`,
    },
    errors: {
      validation_failed: 'Saisissez une adresse e-mail valide.',
      invalid_code: 'Ce code est incorrect ou a expiré.',
      rate_limited: 'Trop de tentatives. Veuillez réessayer plus tard.',
      mail_unavailable:
        'Impossible d’envoyer un e-mail pour le moment. Réessayez dans quelques minutes.',
      other: 'Un problème est survenu. Veuillez réessayer.',
    },
  },
  privacy: {
    title: 'Confidentialité',
    introduction:
      'Sowshelf conserve ce qu’il faut pour afficher vos graines sur tous vos appareils. Il n’y a ni publicité ni pistage, et vos données ne sont jamais vendues.',
    sections: [
      {
        heading: 'Ce que nous conservons',
        text: 'Votre adresse e-mail, ainsi que les sachets, photos, textes scannés, semis et réglages que vous enregistrez, y compris votre fuseau horaire et vos dates de gel. Seul votre compte peut les ouvrir dans l’application.',
      },
      {
        heading: 'Ce qui se passe sur votre téléphone',
        text: 'Les photos de sachets sont lues sur votre téléphone avec Google ML Kit, qui envoie à Google des données techniques d’utilisation, mais ni vos photos ni leur texte. Les données de localisation sont retirées d’une photo avant son enregistrement. Les rappels et l’import de tableurs sont aussi traités sur votre téléphone.',
      },
      {
        heading: 'Connexion',
        text: 'Notre prestataire de messagerie reçoit votre adresse pour vous remettre vos codes. Contre les abus, nous comptons pendant environ un jour les tentatives par adresse e-mail et adresse IP, sous une forme illisible.',
      },
      {
        heading: 'Rapports de plantage',
        text: 'En cas d’erreur, l’application envoie à Google Firebase Crashlytics un rapport avec l’erreur, le modèle du téléphone, la version du système et un identifiant d’installation. Votre adresse, vos notes et vos photos n’y figurent pas.',
      },
      {
        heading: 'Durée de conservation',
        text: 'Jusqu’à ce que vous les supprimiez. Supprimer votre compte, dans les Réglages ou sur ce site, efface aussitôt vos données de notre serveur. Les sauvegardes expirent sous 30 jours.',
      },
      {
        heading: 'Vos droits',
        text: 'Vous pouvez consulter, corriger, exporter et supprimer vos données dans l’application. Vous pouvez aussi nous en demander une copie, vous opposer à leur utilisation ou saisir votre autorité de protection des données.',
      },
    ],
    contact: 'Contact',
  },
};
