export const reminders = {
  title: 'Recordatorios de pagos',
  hint: 'Por la mañana, cuando algo vence. No muestran nombres ni importes.',
  refused:
    'Esta app no tiene permiso para enviar notificaciones, así que no verás recordatorios. Actívalo en los ajustes del sistema.',
  allow: 'Permitir notificaciones',
  failed: 'No se pudieron configurar los recordatorios.',
  notification: {
    title: 'Algo vence hoy',
    body: 'Abre Budget Planner para ver qué es.',
  },
};
