export const rates = {
  title: 'Taux de change',
  rate: 'Taux de change',
  add: 'Ajouter un taux',
  updated: 'Mise à jour : {{day}}',
  empty: 'Aucun taux',
  emptyMessage: 'Il vous en faudra un pour un compte dans une autre devise.',
  explanation:
    'Ces taux s’appliquent à toutes les périodes, même passées. Changer un taux ne modifie jamais une opération ni un solde.',
  from: 'De',
  to: 'Vers',
  oneUnit: '1 {{currency}} vaut',
  swap: 'Inverser',
  chooseCurrency: 'Choisissez une devise.',
  deleted: 'Taux supprimé',
};
