export const reminders = {
  title: 'Lembretes de vencimento',
  hint: 'De manhã, quando algo vence. Não mostram nomes nem valores.',
  refused:
    'Este app não pode enviar notificações, então nenhum lembrete aparece. Permita nos ajustes do sistema.',
  allow: 'Permitir notificações',
  failed: 'Não foi possível configurar os lembretes.',
  notification: {
    title: 'Algo vence hoje',
    body: 'Abra o Budget Planner para ver o que é.',
  },
};
