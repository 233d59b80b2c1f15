export const firstRun = {
  welcome:
    'Deine Finanzen, nur auf diesem Gerät. Ohne Anmeldung, Cloud und Werbung.',
  currencyTitle: 'In welcher Währung rechnest du?',
  currencyMessage:
    'Sie gilt für Summen und Budgets. Jedes Konto kann eine eigene haben, und du kannst sie später ändern.',
};
