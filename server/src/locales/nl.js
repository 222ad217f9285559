export const nl = {
  languageName: 'Nederlands',
  tagline: 'Je zaadzakjes en je zaaiseizoen',
  mail: {
    validity:
      'De code werkt één keer en is 10 minuten geldig. Deel hem met niemand.',
    signIn: {
      subject: code => `${code} is je inlogcode voor Sowshelf`,
      heading: 'Je inlogcode',
      instruction: 'Vul deze code in de Sowshelf-app in om in te loggen:',
      unrequested:
        'Geen code aangevraagd? Dan kun je deze e-mail negeren. Zonder de code kan niemand inloggen.',
    },
    accountDeletion: {
      subject: code =>
        `${code} is je code om je Sowshelf-account te verwijderen`,
      heading: 'Je account verwijderen',
      instruction:
        'Vul deze code in op de verwijderpagina om je Sowshelf-account voorgoed te verwijderen:',
      unrequested:
        'Niet aangevraagd? Dan kun je deze e-mail negeren. Zonder de code wordt er niets verwijderd.',
    },
  },
  accountDeletion: {
    title: 'Je account verwijderen',
    consequence:
      'Hiermee verwijder je je Sowshelf-account met alle zakjes, foto’s, zaaimomenten en instellingen. Dit kun je niet ongedaan maken.',
    instruction:
      'Vul het adres in waarmee je inlogt, dan mailen we je een code om te bevestigen. Je kunt je account ook in de app verwijderen, bij Instellingen.',
    emailLabel: 'E-mailadres',
    sendCode: 'Stuur me een code',
    codeSent: email =>
      `We hebben een code van zes cijfers naar ${email} gestuurd.`,
    codeLabel: 'Code',
    confirm: 'Mijn account voorgoed verwijderen',
    requestNewCode: 'Nieuwe code aanvragen',
    deleted: {
      title: 'Je account is verwijderd',
      text: email =>
        `Het account van ${email} is weg, met alle zakjes, foto’s, zaaimomenten en instellingen. Verwijder de app om te wissen wat nog op je telefoon staat.`,
    },
    noAccount: {
      title: 'Niets te verwijderen',
      text: email => `Er is geen Sowshelf-account voor ${email}.`,
    },
    errors: {
      validation_failed: 'Vul een geldig e-mailadres in.',
      invalid_code: 'Die code klopt niet of is verlopen.',
      rate_limited: 'Te veel pogingen. Probeer het later opnieuw.',
      mail_unavailable:
        'We kunnen nu geen e-mail versturen. Probeer het over een paar minuten opnieuw.',
      other: 'Er ging iets mis. Probeer het opnieuw.',
    },
  },
  privacy: {
    title: 'Privacy',
    introduction:
      'Sowshelf bewaart wat nodig is om je zaden op al je apparaten te tonen. Er zijn geen advertenties of trackers en je gegevens worden nooit verkocht.',
    sections: [
      {
        heading: 'Wat we bewaren',
        text: 'Je e-mailadres en de zakjes, foto’s, gescande tekst, zaaimomenten en instellingen die je opslaat, ook je tijdzone en vorstdatums. Alleen jouw account kan ze in de app openen.',
      },
      {
        heading: 'Wat er op je telefoon gebeurt',
        text: 'Foto’s van zakjes worden op je telefoon gelezen met Google ML Kit, dat technische gebruiksgegevens naar Google stuurt, maar niet je foto’s of de tekst erop. Locatiegegevens worden uit een foto gehaald voordat die wordt bewaard. Ook herinneringen en het importeren van spreadsheets gebeuren op je telefoon.',
      },
      {
        heading: 'Inloggen',
        text: 'Onze e-mailprovider krijgt je adres om je codes te bezorgen. Tegen misbruik tellen we ongeveer een dag lang de pogingen per e-mailadres en IP-adres, in onleesbare vorm.',
      },
      {
        heading: 'Crashrapporten',
        text: 'Als de app vastloopt, gaat er een rapport naar Google Firebase Crashlytics met de fout, het telefoonmodel, de systeemversie en een installatie-ID. Je adres, notities en foto’s staan er niet in.',
      },
      {
        heading: 'Hoe lang we het bewaren',
        text: 'Tot je het verwijdert. Verwijder je je account, bij Instellingen of op deze site, dan verdwijnen je gegevens meteen van onze server. Back-ups verlopen binnen 30 dagen.',
      },
      {
        heading: 'Je rechten',
        text: 'In de app kun je je gegevens inzien, verbeteren, exporteren en verwijderen. Je kunt ons ook om een kopie vragen, bezwaar maken tegen het gebruik of een klacht indienen bij je privacytoezichthouder.',
      },
    ],
    contact: 'Contact',
  },
};
