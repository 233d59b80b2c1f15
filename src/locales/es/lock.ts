export const lock = {
  pad: {
    erase: 'Borrar el último dígito',
    submit: 'Confirmar PIN',
    entered_one: '{{count}} dígito escrito',
    entered_many: '{{count}} dígitos escritos',
    entered_other: '{{count}} dígitos escritos',
  },
  unlock: {
    title: 'Escribe tu PIN',
    forgot: 'Olvidé mi PIN',
    wrong: 'PIN incorrecto.',
    triesLeft_one:
      'PIN incorrecto. Queda {{count}} intento antes de tener que esperar.',
    triesLeft_many:
      'PIN incorrecto. Quedan {{count}} intentos antes de tener que esperar.',
    triesLeft_other:
      'PIN incorrecto. Quedan {{count}} intentos antes de tener que esperar.',
    failed: 'No se pudo comprobar el PIN. Inténtalo de nuevo.',
  },
  wait: {
    seconds: 'Demasiados intentos. Espera {{seconds}} s.',
    minutes: 'Demasiados intentos. Espera {{time}} min.',
  },
  newPin: {
    title: 'Elige un PIN',
    titleToReplace: 'Elige un nuevo PIN',
    hint: 'Usa de 4 a 6 dígitos.',
    repeat: 'Repite el PIN',
    repeatHint: 'Escribe los mismos dígitos otra vez.',
    mismatch: 'Los PIN no coinciden. Empieza de nuevo.',
    skip: 'Omitir por ahora',
    alreadySet: 'Tu PIN está listo',
    alreadySetHint:
      'Puedes cambiarlo u obtener otro código de recuperación en Ajustes.',
  },
  saveFailed: 'No se guardó. Revisa el espacio libre e inténtalo de nuevo.',
  code: {
    title: 'Tu código de recuperación',
    message:
      'Anótalo y guárdalo lejos de este dispositivo. Abre la app si olvidas tu PIN.',
    warning:
      'Solo se muestra ahora. Sin el PIN ni este código, solo podrás restablecer la app.',
    replaces: 'Tu código anterior ya no funciona.',
    leaveTitle: '¿Anotaste el código?',
    leaveMessage: 'No se puede volver a mostrar.',
    done: 'Ya lo anoté',
  },
  recovery: {
    title: 'Recuperación',
    message:
      'Escribe el código que anotaste y elige un nuevo PIN. Tus datos no cambian.',
    label: 'Código de recuperación',
    hint: '12 caracteres. No importan las mayúsculas ni los espacios.',
    incomplete: 'El código tiene exactamente 12 caracteres.',
    wrong: 'Código incorrecto. Revísalo e inténtalo de nuevo.',
    secretGone:
      'Este dispositivo perdió la clave que comprueba tu PIN. Tus datos siguen aquí: usa tu código de recuperación.',
    noCode: '¿No tienes el código?',
    noCodeMessage:
      'Entonces solo puedes entrar borrándolo todo. Después puedes restaurar un respaldo.',
  },
  unreadable: {
    title: 'No se puede leer el bloqueo',
    message:
      'No se puede comprobar tu PIN, así que la app sigue bloqueada. Reinténtalo o reinicia el dispositivo. Si no funciona, restablece la app y restaura un respaldo.',
  },
  biometrics: {
    use: 'Usar biometría',
    prompt: 'Desbloquear Budget Planner',
    usePin: 'Usar PIN',
    changed: 'Cambiaron las huellas o el rostro registrados. Escribe tu PIN.',
    title: 'Desbloqueo biométrico',
    hint: 'Huella o rostro',
    unavailable: 'Sin configurar en este dispositivo',
    notChanged: 'No se pudo cambiar el desbloqueo biométrico.',
  },
  settings: {
    title: 'Bloqueo de la app',
    set: 'Crear un PIN',
    setHint: 'Evita que otros entren en la app',
    change: 'Cambiar PIN',
    recovery: 'Nuevo código de recuperación',
    disable: 'Desactivar PIN',
    present: 'Escribe tu PIN actual',
    changeHint: 'Después elegirás uno nuevo.',
    recoveryHint: 'El nuevo código reemplaza al anterior.',
    disableHint: 'La app se abrirá sin PIN.',
    changed: 'PIN cambiado. Tu código de recuperación sigue igual.',
    disabled: 'PIN desactivado',
    delay: 'Bloquear al salir',
    atOnce: 'De inmediato',
    minutes_one: '{{count}} minuto',
    minutes_many: '{{count}} minutos',
    minutes_other: '{{count}} minutos',
  },
  offer: {
    title: '¿Bloquear la app con un PIN?',
    message:
      'El respaldo no incluye el PIN, así que cualquiera con este dispositivo puede abrir la app.',
    decline: 'Ahora no',
  },
};
