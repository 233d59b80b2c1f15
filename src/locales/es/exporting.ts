export const exporting = {
  title: 'Exportar y respaldar',
  format: 'Formato',
  formats: {
    csv: {
      name: 'CSV',
      purpose: 'Una fila por movimiento, para hojas de cálculo.',
    },
    pdf: {
      name: 'PDF',
      purpose:
        'Un informe para imprimir o enviar. Elige una sola cuenta para obtener un extracto.',
    },
    json: {
      name: 'Respaldo JSON',
      purpose:
        'Todos tus datos en un archivo JSON que esta app puede restaurar.',
    },
  },
  dialects: {
    label: 'Separador',
    comma: 'Coma',
    commaExample: 'Para hojas de cálculo que usan 1234.50',
    semicolon: 'Punto y coma',
    semicolonExample: 'Para hojas de cálculo que usan 1234,50',
  },
  openingRows: 'Saldos iniciales',
  openingRowsHint: 'Añade el saldo de cada cuenta al inicio del periodo.',
  noBalances: 'No disponible con una búsqueda o un filtro de categoría o tipo.',
  withEntries: 'Incluir cada movimiento',
  withEntriesHint: 'Sin ellos, el PDF es un breve resumen.',
  tooMany:
    'Un PDF incluye hasta {{limit, number}} movimientos. Usa CSV para tenerlos todos o elige un periodo más corto.',
  search: 'Búsqueda: {{text}}',
  nothing: 'Nada que exportar',
  nothingHint: 'Ningún movimiento coincide, así que no hay archivo que crear.',
  tryOther: 'Prueba con otro periodo o menos filtros.',
  lacksMonths:
    'Los movimientos de {{months}} no se pueden leer y faltarán en el archivo.',
  save: 'Guardar en el dispositivo',
  share: 'Compartir',
  working: 'Preparando tu archivo',
  saved: 'Archivo guardado',
  failed:
    'No se pudo guardar el archivo. Quizá falte espacio en tu dispositivo. Tus datos no cambiaron.',
  pdfFailed:
    'No se pudo crear el PDF. Quizá falte espacio en tu dispositivo. Un periodo más corto también puede ayudar.',
  fileNames: {
    csv: 'movimientos',
    report: 'informe',
    statement: 'extracto',
    allTime: 'todo',
  },
};
