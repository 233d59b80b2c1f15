export const settings = {
  places: {
    Accounts: 'Cuentas',
    Budgets: 'Presupuestos',
    Categories: 'Categorías',
    Recurring: 'Recurrentes',
    Export: 'Exportar y respaldar',
  },
  preferences: 'Preferencias',
  language: 'Idioma',
  baseCurrency: 'Moneda base',
  monthStart: 'Primer día del mes',
  monthStartHint: 'Por ejemplo, el día que cobras',
  privacy:
    'Tus datos se quedan en este dispositivo. La app nunca se conecta a internet.',
};
