export const restore = {
  title: 'Restaurer',
  subtitle:
    'Remplacez vos données par une sauvegarde. Vous en verrez d’abord le contenu.',
  chooseFile: 'Choisir une sauvegarde',
  fromBackup: 'Restaurer une sauvegarde',
  passphrase: 'Phrase secrète',
  done: 'Vos données sont restaurées.',
  refused: 'Restauration impossible',
  untouched: 'Rien n’a été modifié.',
  unreadableFile:
    'Impossible d’ouvrir le fichier. Enregistrez-le sur cet appareil et choisissez-le à nouveau.',
  writeFailed:
    'Restauration impossible. L’appareil manque peut-être d’espace. Rien n’a été modifié.',
  tasks: {
    checking: 'Vérification de la sauvegarde…',
    unlocking: 'Déchiffrement de la sauvegarde…',
    restoring: 'Restauration…',
  },
  unlock: {
    title: 'Cette sauvegarde est chiffrée',
    hint: 'Celle choisie lors de sa création.',
    open: 'Ouvrir la sauvegarde',
  },
  preview: {
    file: {
      title: 'Restaurer cette sauvegarde ?',
      made: 'Sauvegarde du {{moment}}',
    },
    safetyCopy: {
      title: 'Annuler la dernière restauration ?',
      made: 'Vos données au {{moment}}',
    },
    contents: 'Contenu',
    now: 'Actuel',
    after: 'Sauvegarde',
    replaces:
      'Vos données et réglages seront tous remplacés. Une copie de sécurité permet d’annuler. Votre PIN ne change pas.',
    missingMonths:
      'Il manque à cette sauvegarde des opérations ({{months}}), illisibles lors de sa création.',
    missingPhotos_one:
      'La photo d’un reçu manque. Son opération est restaurée sans photo.',
    missingPhotos_many:
      'Les photos de {{count, number}} reçus manquent. Leurs opérations sont restaurées sans photo.',
    missingPhotos_other:
      'Les photos de {{count, number}} reçus manquent. Leurs opérations sont restaurées sans photo.',
    restore: 'Restaurer',
    replace: 'Remplacer mes données',
  },
  counts: {
    accounts: 'Comptes',
    transactions: 'Opérations',
    transfers: 'Virements',
    categories: 'Catégories',
    budgets: 'Budgets',
    recurringRules: 'Récurrences',
    exchangeRates: 'Taux de change',
    photos: 'Photos de reçus',
  },
  undo: {
    button: 'Annuler la restauration',
    unreadable: 'La copie de sécurité est illisible.',
  },
  fileProblems: {
    empty: 'Ce fichier est vide.',
    csv: 'Ce fichier semble être un CSV, qui ne contient que des opérations. Choisissez une sauvegarde JSON.',
    cutOff:
      'Ce fichier est tronqué. Copiez-le ou téléchargez-le à nouveau, ou choisissez une autre sauvegarde.',
    brokenJson:
      'Ce fichier est endommagé : son JSON n’est pas valide. Choisissez une autre sauvegarde.',
    notABackup:
      'Ce n’est pas une sauvegarde Budget Planner. Choisissez un fichier JSON créé par cette appli.',
    newerVersion:
      'Cette sauvegarde vient d’une version plus récente (schemaVersion). Mettez d’abord l’appli à jour.',
    tooLarge:
      'Ce fichier est trop volumineux. Une sauvegarde fait au plus {{megabytes}} Mo.',
    notText:
      'Ce fichier n’est pas du texte UTF-8 : il est d’un autre type ou endommagé. Si vous avez modifié la sauvegarde, enregistrez-la en UTF-8.',
    wrongPassphrase:
      'Phrase secrète incorrecte. Vérifiez les majuscules et les espaces, puis réessayez.',
    damagedEncryption:
      'Cette sauvegarde chiffrée est endommagée. Choisissez-en une autre.',
    unknownEncryption:
      'Les paramètres de chiffrement sont endommagés ou exigent une version plus récente de l’appli.',
    tooManyEntries:
      'Cette sauvegarde dépasse les {{entries, number}} opérations que l’appli peut contenir.',
    sumsTooLarge:
      'Les montants de cette sauvegarde sont trop élevés pour un total exact.',
  },
  place: {
    record: '{{numbered}}, « {{label}} »',
    field: '{{word}} ({{key}})',
  },
  records: {
    accounts: 'Compte {{position, number}}',
    categories: 'Catégorie {{position, number}}',
    transactions: 'Opération {{position, number}}',
    transfers: 'Virement {{position, number}}',
    budgets: 'Budget {{position, number}}',
    recurringRules: 'Récurrence {{position, number}}',
    exchangeRates: 'Taux de change {{position, number}}',
  },
  fields: {
    id: 'ID',
    name: 'Nom',
    type: 'Type',
    currency: 'Devise',
    amount: 'Montant',
    received: 'Montant reçu',
    account: 'Compte',
    destination: 'Compte destinataire',
    category: 'Catégorie',
    date: 'Date',
    month: 'Mois',
    note: 'Note',
    transfer: 'Virement',
    rate: 'Taux',
    version: 'Version du format',
    list: 'Liste',
    setting: 'Réglage',
    other: 'Champ',
  },
  fieldProblems: {
    required: 'valeur absente ou de type incorrect.',
    tooLong: 'texte trop long.',
    notWhole:
      'doit être un nombre entier dans la plus petite unité de la devise, comme 4550 pour 45,50.',
    notPositive: 'doit être supérieur à zéro.',
    negative: 'la valeur ne peut pas être négative.',
    tooLarge: 'valeur trop élevée.',
    badDate: 'n’est pas une date réelle entre 1900 et 2199 au format ISO 8601.',
    unknownCurrency: 'code de devise inconnu.',
    badRate: 'doit être un nombre supérieur à zéro, comme 1.0875.',
    invalid: 'valeur absente ou non valide.',
    missingReference: 'renvoie à un élément absent du fichier.',
    wrongKind:
      'type incorrect : revenus et dépenses ont leurs propres catégories.',
    sameAccount: 'identique au compte émetteur.',
    unequalAmounts:
      'doit être égal au montant envoyé, car les deux comptes ont la même devise.',
    feeMismatch:
      'les frais doivent être une dépense à la date et sur le compte émetteur du virement.',
    repeated: 'doublon d’un autre élément du fichier.',
    endsBeforeStart: 'la fin précède le début.',
    sameCurrency: 'identique à sa devise de base.',
  },
  backup: {
    last: 'Dernière sauvegarde',
    never: 'Aucune',
    withPhotos: 'Inclure les photos de reçus',
    photos_one: '{{count, number}} photo',
    photos_many: '{{count, number}} photos',
    photos_other: '{{count, number}} photos',
    encrypt: 'Protéger par une phrase secrète',
    repeat: 'Confirmez la phrase secrète',
    tooShort:
      'Utilisez au moins {{length}} caractères, idéalement plusieurs mots.',
    differs: 'Les deux phrases secrètes sont différentes.',
    readable:
      'Sans phrase secrète, quiconque obtient le fichier peut le lire. Votre PIN n’y figure jamais.',
    noRecovery:
      'Gardez bien la phrase secrète. Sans elle, personne ne peut ouvrir cette sauvegarde, pas même vous.',
    missingMonths:
      'Des opérations illisibles ({{months}}) manqueront dans la sauvegarde. Gardez vos anciennes sauvegardes.',
    tooLarge:
      'Cette sauvegarde dépasserait la limite de restauration de {{megabytes}} Mo. Sans phrase secrète, elle est plus petite d’un quart ; un CSV n’a pas de limite.',
    photosTooLarge: {
      title: 'Photos trop volumineuses',
      message:
        'Avec elles, la sauvegarde dépasserait la limite de restauration de {{megabytes}} Mo. Elles restent sur cet appareil.',
      confirm: 'Sauvegarder sans les photos',
    },
    lostPhotos_one: 'Une photo est illisible',
    lostPhotos_many: '{{count, number}} photos sont illisibles',
    lostPhotos_other: '{{count, number}} photos sont illisibles',
    restIsWhole: 'La sauvegarde contient tout le reste.',
  },
  reminder: {
    title: 'Pensez à sauvegarder',
    message:
      'Des opérations de plus de {{days}} jours ne sont pas sauvegardées.',
  },
  damaged: {
    unreadable: {
      title: 'Impossible d’ouvrir vos données',
      message:
        'Rien n’a été supprimé. Réessayez ou redémarrez l’appareil. Sinon, restaurez une sauvegarde.',
    },
    newer: {
      title: 'Vos données exigent une appli plus récente',
      message:
        'Enregistrées par une version plus récente, elles sont intactes. Mettez l’appli à jour pour les ouvrir.',
    },
    stillFails: 'L’ouverture est toujours impossible.',
    keeps:
      'Les fichiers illisibles sont mis de côté et conservés. Votre PIN ne change pas.',
    writeFailed:
      'Restauration impossible. L’appareil manque peut-être d’espace.',
  },
  reset: {
    button: 'Réinitialiser l’appli',
    title: 'Tout effacer ?',
    message:
      'Tous les comptes, opérations, photos et réglages, ainsi que votre PIN, seront définitivement effacés de cet appareil. Les sauvegardes enregistrées ailleurs restent.',
    typeWord: 'Saisissez {{word}} pour confirmer',
    confirm: 'Tout effacer',
    failed: 'Tout n’a pas pu être effacé. Réessayez.',
  },
};
