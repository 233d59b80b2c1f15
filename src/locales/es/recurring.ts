export const recurring = {
  title: 'Recurrentes',
  add: 'Añadir recurrente',
  newTitle: 'Nuevo recurrente',
  editTitle: 'Editar recurrente',
  empty: {
    title: 'Aún no se repite nada',
    message:
      'Añade una vez el alquiler, el sueldo o un traspaso a ahorros y aparecerá a tiempo.',
  },
  gone: 'Este recurrente ya no existe.',
  sections: { due: 'Pendientes', upcoming: 'Próximos', idle: 'Inactivos' },
  nameTooLong: 'Usa {{max}} caracteres como máximo.',
  frequency: 'Frecuencia',
  frequencies: { weekly: 'Semanal', monthly: 'Mensual', yearly: 'Anual' },
  start: 'Fecha de inicio',
  end: 'Fecha de fin (opcional)',
  endsBeforeStart: 'El fin no puede ser anterior al inicio.',
  autoPost: 'Registrar automáticamente',
  autoPostHints: {
    automatic: 'Se registra en cada fecha sin preguntar.',
    asks: 'Queda pendiente para que lo confirmes u omitas.',
    acrossCurrencies:
      'Un traspaso entre monedas siempre pide confirmación, pues el tipo de cambio varía.',
  },
  outlook: {
    none: 'No quedan fechas antes del fin.',
    next: 'Próxima fecha: {{date}}.',
    continues: 'Próxima fecha: {{date}}. Lo ya registrado no cambia.',
    posts_one: 'Al guardar se registrará 1 movimiento con fecha {{date}}.',
    posts_many:
      'Al guardar se registrarán {{count, number}} movimientos, el primero con fecha {{date}}.',
    posts_other:
      'Al guardar se registrarán {{count, number}} movimientos, el primero con fecha {{date}}.',
    asks_one: 'Quedará por confirmar 1 movimiento con fecha {{date}}.',
    asks_many:
      'Quedarán por confirmar {{count, number}} movimientos, el primero con fecha {{date}}.',
    asks_other:
      'Quedarán por confirmar {{count, number}} movimientos, el primero con fecha {{date}}.',
    postsFirst_one:
      'Al guardar se registrará el movimiento con fecha {{date}}. Quedará 1 más por confirmar.',
    postsFirst_many:
      'Al guardar se registrará el movimiento con fecha {{date}}. Quedarán {{count, number}} más por confirmar.',
    postsFirst_other:
      'Al guardar se registrará el movimiento con fecha {{date}}. Quedarán {{count, number}} más por confirmar.',
  },
  withFee: '+ {{amount}} de comisión',
  status: {
    next: 'Próximo: {{date}}',
    due: 'Pendiente: {{date}}',
    dueToday: 'Vence hoy',
    more_one: '1 más en espera',
    more_many: '{{count, number}} más en espera',
    more_other: '{{count, number}} más en espera',
    automatic: 'Automático',
    asks: 'Pregunta antes',
    paused: 'En pausa',
    archived: '{{account}} está archivada',
    ended: 'Finalizado',
    unreadable: 'No se puede leer {{month}}, así que no se puede registrar.',
  },
  notices: {
    paused: 'No se registra nada durante la pausa. Se reanuda a partir de hoy.',
    archived:
      'Continuará cuando desarchives la cuenta o elijas otra. No se registra nada por el tiempo intermedio.',
  },
  confirm: 'Confirmar',
  skip: 'Omitir',
  pause: 'Pausar',
  resume: 'Reanudar',
  confirmHint:
    'Se registra con fecha {{date}}. Si cambias el importe, solo afecta a esta fecha.',
  confirmed: 'Se registró {{name}} ({{date}})',
  skipped: 'Se omitió {{name}} ({{date}})',
  saveAndPost_one: 'Guardar y registrar 1 movimiento',
  saveAndPost_many: 'Guardar y registrar {{count, number}} movimientos',
  saveAndPost_other: 'Guardar y registrar {{count, number}} movimientos',
  saved: 'Recurrente guardado',
  paused: 'Se pausó {{name}}',
  resumed: 'Se reanudó {{name}}',
  deleted: 'Se eliminó {{name}}. Sus movimientos se conservan.',
  posted_one: 'Se registró 1 movimiento recurrente: {{names}}',
  posted_many:
    'Se registraron {{count, number}} movimientos recurrentes: {{names}}',
  posted_other:
    'Se registraron {{count, number}} movimientos recurrentes: {{names}}',
  notPosted: 'No se pudieron registrar los recurrentes. {{reason}}',
  bills: {
    title: 'Próximos pagos',
    empty: 'No hay pagos próximos.',
    add: 'Añadir un pago',
    moreDue_one: '1 pendiente más',
    moreDue_many: '{{count, number}} pendientes más',
    moreDue_other: '{{count, number}} pendientes más',
  },
};
