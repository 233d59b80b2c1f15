export const restore = {
  title: 'Restaurar',
  subtitle: 'Reemplaza tus datos con un respaldo. Antes verás su contenido.',
  chooseFile: 'Elegir archivo de respaldo',
  fromBackup: 'Restaurar un respaldo',
  passphrase: 'Contraseña',
  done: 'Tus datos se restauraron.',
  refused: 'No se pudo restaurar',
  untouched: 'No se cambió nada.',
  unreadableFile:
    'No se pudo abrir el archivo. Guárdalo en este dispositivo y elígelo de nuevo.',
  writeFailed:
    'No se pudo restaurar. Quizá falte espacio en tu dispositivo. No se cambió nada.',
  tasks: {
    checking: 'Comprobando el respaldo…',
    unlocking: 'Descifrando el respaldo…',
    restoring: 'Restaurando…',
  },
  unlock: {
    title: 'Este respaldo está cifrado',
    hint: 'La que elegiste al crearlo.',
    open: 'Abrir respaldo',
  },
  preview: {
    file: {
      title: '¿Restaurar este respaldo?',
      made: 'Respaldo del {{moment}}',
    },
    safetyCopy: {
      title: '¿Deshacer la última restauración?',
      made: 'Tus datos tal como estaban el {{moment}}',
    },
    contents: 'Contenido',
    now: 'Ahora',
    after: 'Respaldo',
    replaces:
      'Esto reemplaza todos tus datos y ajustes. Se guarda una copia previa para que puedas deshacerlo. Tu PIN no cambia.',
    missingMonths:
      'A este respaldo le faltan los movimientos de {{months}}, que no se pudieron leer al crearlo.',
    missingPhotos_one:
      'Falta la foto de un recibo. Su movimiento se restaura sin ella.',
    missingPhotos_many:
      'Faltan las fotos de {{count, number}} recibos. Sus movimientos se restauran sin ellas.',
    missingPhotos_other:
      'Faltan las fotos de {{count, number}} recibos. Sus movimientos se restauran sin ellas.',
    restore: 'Restaurar',
    replace: 'Reemplazar mis datos',
  },
  counts: {
    accounts: 'Cuentas',
    transactions: 'Movimientos',
    transfers: 'Traspasos',
    categories: 'Categorías',
    budgets: 'Presupuestos',
    recurringRules: 'Recurrentes',
    exchangeRates: 'Tipos de cambio',
    photos: 'Fotos de recibos',
  },
  undo: {
    button: 'Deshacer la última restauración',
    unreadable: 'No se pudo leer la copia previa.',
  },
  fileProblems: {
    empty: 'Este archivo está vacío.',
    csv: 'Parece un archivo CSV, que solo contiene movimientos. Elige un respaldo JSON.',
    cutOff:
      'Este archivo está incompleto. Cópialo o descárgalo de nuevo, o elige otro respaldo.',
    brokenJson:
      'Este archivo está dañado: no es JSON válido. Elige otro respaldo.',
    notABackup:
      'No es un respaldo de Budget Planner. Elige un archivo JSON creado por esta app.',
    newerVersion:
      'Este respaldo es de una versión más reciente de la app (schemaVersion). Actualízala primero.',
    tooLarge:
      'Este archivo es demasiado grande. Un respaldo ocupa hasta {{megabytes}} MB.',
    notText:
      'Este archivo no es texto UTF-8: es de otro tipo o está dañado. Si editaste el respaldo, guárdalo como UTF-8.',
    wrongPassphrase:
      'Contraseña incorrecta. Revisa mayúsculas y espacios e inténtalo de nuevo.',
    damagedEncryption: 'Este respaldo cifrado está dañado. Elige otro.',
    unknownEncryption:
      'Los ajustes de cifrado de este respaldo están dañados o requieren una versión más reciente de la app.',
    tooManyEntries:
      'Este respaldo supera los {{entries, number}} movimientos que admite la app.',
    sumsTooLarge:
      'Los importes de este respaldo son demasiado altos para sumarlos con exactitud.',
  },
  place: { record: '{{numbered}}, «{{label}}»', field: '{{word}} ({{key}})' },
  records: {
    accounts: 'Cuenta {{position, number}}',
    categories: 'Categoría {{position, number}}',
    transactions: 'Movimiento {{position, number}}',
    transfers: 'Traspaso {{position, number}}',
    budgets: 'Presupuesto {{position, number}}',
    recurringRules: 'Recurrente {{position, number}}',
    exchangeRates: 'Tipo de cambio {{position, number}}',
  },
  fields: {
    id: 'ID',
    name: 'Nombre',
    type: 'Tipo',
    currency: 'Moneda',
    amount: 'Importe',
    received: 'Importe recibido',
    account: 'Cuenta',
    destination: 'Cuenta de destino',
    category: 'Categoría',
    date: 'Fecha',
    month: 'Mes',
    note: 'Nota',
    transfer: 'Traspaso',
    rate: 'Tipo de cambio',
    version: 'Versión del formato',
    list: 'Lista',
    setting: 'Ajuste',
    other: 'Campo',
  },
  fieldProblems: {
    required: 'falta o es de un tipo incorrecto.',
    tooLong: 'texto demasiado largo.',
    notWhole:
      'debe ser un número entero en la unidad mínima de la moneda, como 4550 para 45.50.',
    notPositive: 'debe ser mayor que cero.',
    negative: 'no puede ser menor que cero.',
    tooLarge: 'demasiado grande.',
    badDate: 'no es una fecha real entre 1900 y 2199 en formato ISO 8601.',
    unknownCurrency: 'no es un código de moneda conocido.',
    badRate: 'debe ser un número mayor que cero, como 1.0875.',
    invalid: 'falta o el valor no es válido.',
    missingReference: 'remite a un registro que no está en el archivo.',
    wrongKind:
      'tipo incorrecto: los ingresos y los gastos tienen sus propias categorías.',
    sameAccount: 'coincide con la cuenta de origen.',
    unequalAmounts:
      'debe ser igual al importe enviado, pues ambas cuentas usan la misma moneda.',
    feeMismatch:
      'una comisión debe ser un gasto con la fecha y la cuenta de origen de su traspaso.',
    repeated: 'repite otro registro del archivo.',
    endsBeforeStart: 'el fin es anterior al inicio.',
    sameCurrency: 'coincide con su moneda base.',
  },
  backup: {
    last: 'Último respaldo',
    never: 'Aún ninguno',
    withPhotos: 'Incluir fotos de recibos',
    photos_one: '{{count, number}} foto',
    photos_many: '{{count, number}} fotos',
    photos_other: '{{count, number}} fotos',
    encrypt: 'Proteger con contraseña',
    repeat: 'Repite la contraseña',
    tooShort: 'Usa al menos {{length}} caracteres. Mejor varias palabras.',
    differs: 'Las contraseñas no coinciden.',
    readable:
      'Sin contraseña, cualquiera que tenga el archivo puede leerlo. Nunca incluye tu PIN.',
    noRecovery:
      'Guarda bien la contraseña. Sin ella nadie puede abrir este respaldo, ni siquiera tú.',
    missingMonths:
      'Al respaldo le faltarán los movimientos de {{months}}, que no se pueden leer. Conserva tus respaldos anteriores.',
    tooLarge:
      'Este respaldo superaría los {{megabytes}} MB que se pueden restaurar. Sin contraseña ocupa una cuarta parte menos; un CSV no tiene límite.',
    photosTooLarge: {
      title: 'Las fotos no caben',
      message:
        'Con ellas, el respaldo superaría los {{megabytes}} MB que se pueden restaurar. Se quedan en este dispositivo.',
      confirm: 'Respaldar sin fotos',
    },
    lostPhotos_one: 'No se puede leer una foto',
    lostPhotos_many: 'No se pueden leer {{count, number}} fotos',
    lostPhotos_other: 'No se pueden leer {{count, number}} fotos',
    restIsWhole: 'El respaldo incluye todo lo demás.',
  },
  reminder: {
    title: 'Es hora de hacer un respaldo',
    message: 'Hay movimientos de hace más de {{days}} días sin respaldar.',
  },
  damaged: {
    unreadable: {
      title: 'No se pudieron abrir tus datos',
      message:
        'No se eliminó nada. Reinténtalo o reinicia el dispositivo. Si no funciona, restaura un respaldo.',
    },
    newer: {
      title: 'Tus datos requieren una app más reciente',
      message:
        'Se guardaron con una versión posterior y siguen intactos. Actualiza la app para abrirlos.',
    },
    stillFails: 'Aún no se pueden abrir.',
    keeps:
      'Los archivos que no se pudieron abrir se guardan aparte. Tu PIN no cambia.',
    writeFailed: 'No se pudo restaurar. Quizá falte espacio en tu dispositivo.',
  },
  reset: {
    button: 'Restablecer la app',
    title: '¿Borrar todo?',
    message:
      'Todas las cuentas, movimientos, fotos y ajustes, y tu PIN, se borran de este dispositivo para siempre. Los respaldos guardados en otro lugar se conservan.',
    typeWord: 'Escribe {{word}} para confirmar',
    confirm: 'Borrar todo',
    failed: 'No se pudo borrar todo. Inténtalo de nuevo.',
  },
};
