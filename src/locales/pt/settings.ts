export const settings = {
  places: {
    Accounts: 'Contas',
    Budgets: 'Orçamentos',
    Categories: 'Categorias',
    Recurring: 'Recorrências',
    Export: 'Exportação e backup',
  },
  preferences: 'Preferências',
  language: 'Idioma',
  baseCurrency: 'Moeda principal',
  monthStart: 'Primeiro dia do mês',
  monthStartHint: 'O dia do seu pagamento, por exemplo',
  privacy: 'Seus dados ficam neste aparelho. O app nunca acessa a internet.',
};
