export const storage = {
  saveFailed:
    'No se pudo guardar. Quizá falte espacio en tu dispositivo. No se cambió nada.',
  fellBack:
    'No se pudo leer lo último guardado, así que se abrió la versión anterior. Revisa tu último cambio.',
  unreadableMonths:
    'No se pueden leer los movimientos de {{months}}. Su archivo se conserva y tus saldos los incluyen, pero faltan en totales y exportaciones. Restaura un respaldo para recuperarlos.',
  lacksMonths: 'sin {{months}}',
  otherTab: {
    title: 'Abierta en otra pestaña',
    message: 'Cierra la otra pestaña y tus datos se abrirán aquí.',
  },
  problems: {
    required: 'Completa este campo.',
    tooLong: 'El texto es demasiado largo.',
    notWhole:
      'El importe debe ser un número entero en la unidad mínima de la moneda.',
    notPositive: 'El importe debe ser mayor que cero.',
    negative: 'El importe no puede ser negativo.',
    tooLarge: 'El importe es demasiado alto.',
    badDate: 'No es una fecha válida entre 1900 y 2199.',
    unknownCurrency: 'Moneda desconocida.',
    badRate: 'El tipo de cambio debe ser un número mayor que cero.',
    invalid: 'Este valor no es válido.',
    missingReference:
      'Remite a una cuenta, una categoría o un traspaso que no existe.',
    wrongKind:
      'La categoría es de otro tipo: los ingresos y los gastos tienen las suyas.',
    sameAccount: 'Elige dos cuentas distintas.',
    unequalAmounts:
      'Con la misma moneda, los importes enviado y recibido deben ser iguales.',
    feeMismatch:
      'Una comisión debe ser un gasto con la fecha y la cuenta de origen de su traspaso.',
    repeated: 'Esto ya existe.',
    endsBeforeStart: 'El fin no puede ser anterior al inicio.',
    sameCurrency: 'Elige dos monedas distintas.',
    tooManyEntries: 'La app admite hasta 300 000 movimientos.',
    sumsTooLarge:
      'Los importes son demasiado altos para sumarlos con exactitud.',
    accountInUse:
      'Esta cuenta tiene movimientos o recurrentes. Puedes archivarla.',
    currencyFixed: 'No se puede cambiar la moneda de una cuenta en uso.',
    categoryInUse: 'Esta categoría está en uso. Puedes archivarla.',
    monthUnreadable:
      'Los movimientos de ese mes no se pueden leer, así que no se puede modificar. Elige otra fecha o restaura un respaldo.',
  },
};
