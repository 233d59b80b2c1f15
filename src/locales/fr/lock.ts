export const lock = {
  pad: {
    erase: 'Effacer le dernier chiffre',
    submit: 'Valider le PIN',
    entered_one: '{{count}} chiffre saisi',
    entered_many: '{{count}} chiffres saisis',
    entered_other: '{{count}} chiffres saisis',
  },
  unlock: {
    title: 'Saisissez votre PIN',
    forgot: 'PIN oublié',
    wrong: 'PIN incorrect.',
    triesLeft_one:
      'PIN incorrect. Encore {{count}} essai avant de devoir patienter.',
    triesLeft_many:
      'PIN incorrect. Encore {{count}} essais avant de devoir patienter.',
    triesLeft_other:
      'PIN incorrect. Encore {{count}} essais avant de devoir patienter.',
    failed: 'Impossible de vérifier le PIN. Réessayez.',
  },
  wait: {
    seconds: 'Trop d’essais. Patientez {{seconds}} s.',
    minutes: 'Trop d’essais. Patientez {{time}} min.',
  },
  newPin: {
    title: 'Choisissez un PIN',
    titleToReplace: 'Choisissez un nouveau PIN',
    hint: 'Utilisez 4 à 6 chiffres.',
    repeat: 'Confirmez le PIN',
    repeatHint: 'Saisissez à nouveau les mêmes chiffres.',
    mismatch: 'Les PIN sont différents. Recommencez.',
    skip: 'Plus tard',
    alreadySet: 'Votre PIN est défini',
    alreadySetHint:
      'Vous pouvez le changer ou obtenir un nouveau code de secours dans les Réglages.',
  },
  saveFailed: 'Non enregistré. Vérifiez l’espace libre et réessayez.',
  code: {
    title: 'Votre code de secours',
    message:
      'Notez-le et gardez-le ailleurs que sur cet appareil. Il ouvre l’appli si vous oubliez votre PIN.',
    warning:
      'Il ne s’affiche qu’une fois. Sans le PIN ni ce code, vous ne pourrez que réinitialiser l’appli.',
    replaces: 'Votre ancien code ne fonctionne plus.',
    leaveTitle: 'Avez-vous noté le code ?',
    leaveMessage: 'Il ne pourra plus être affiché.',
    done: 'Je l’ai noté',
  },
  recovery: {
    title: 'Récupération',
    message:
      'Saisissez le code que vous avez noté, puis choisissez un nouveau PIN. Vos données restent intactes.',
    label: 'Code de secours',
    hint: '12 caractères. Majuscules et espaces sont sans importance.',
    incomplete: 'Le code compte exactement 12 caractères.',
    wrong: 'Ce code est incorrect. Vérifiez-le et réessayez.',
    secretGone:
      'Cet appareil a perdu la clé qui vérifie votre PIN. Vos données sont toujours là : utilisez votre code de secours.',
    noCode: 'Pas de code ?',
    noCodeMessage:
      'La seule solution est alors de tout effacer. Vous pourrez ensuite restaurer une sauvegarde.',
  },
  unreadable: {
    title: 'Le verrouillage est illisible',
    message:
      'Votre PIN ne peut pas être vérifié : l’appli reste verrouillée. Réessayez ou redémarrez l’appareil. Sinon, réinitialisez l’appli et restaurez une sauvegarde.',
  },
  biometrics: {
    use: 'Utiliser la biométrie',
    prompt: 'Déverrouiller Budget Planner',
    usePin: 'Utiliser le PIN',
    changed: 'Vos données biométriques ont changé. Saisissez votre PIN.',
    title: 'Déverrouillage biométrique',
    hint: 'Empreinte ou visage',
    unavailable: 'Non configuré sur cet appareil',
    notChanged: 'Impossible de modifier le déverrouillage biométrique.',
  },
  settings: {
    title: 'Verrouillage',
    set: 'Définir un PIN',
    setHint: 'Protège l’accès à l’appli',
    change: 'Changer de PIN',
    recovery: 'Nouveau code de secours',
    disable: 'Désactiver le PIN',
    present: 'Saisissez votre PIN actuel',
    changeHint: 'Vous en choisirez ensuite un nouveau.',
    recoveryHint: 'Le nouveau code remplace l’ancien.',
    disableHint: 'L’appli s’ouvrira alors sans PIN.',
    changed: 'PIN modifié. Votre code de secours reste le même.',
    disabled: 'PIN désactivé',
    delay: 'Délai de verrouillage',
    atOnce: 'Immédiat',
    minutes_one: '{{count}} minute',
    minutes_many: '{{count}} minutes',
    minutes_other: '{{count}} minutes',
  },
  offer: {
    title: 'Verrouiller l’appli par un PIN ?',
    message:
      'Une sauvegarde ne contient pas de PIN : quiconque a cet appareil peut ouvrir l’appli.',
    decline: 'Plus tard',
  },
};
