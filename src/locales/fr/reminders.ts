export const reminders = {
  title: 'Rappels de factures',
  hint: 'Le matin d’une échéance, sans nom ni montant.',
  refused:
    'Les notifications de cette appli sont bloquées : aucun rappel ne peut s’afficher. Autorisez-les dans les réglages système.',
  allow: 'Autoriser les notifications',
  failed: 'Impossible de programmer les rappels.',
  notification: {
    title: 'Une échéance aujourd’hui',
    body: 'Ouvrez Budget Planner pour la voir.',
  },
};
