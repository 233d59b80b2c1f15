export const lock = {
  pad: {
    erase: 'Apagar último dígito',
    submit: 'Confirmar PIN',
    entered_one: '{{count}} dígito inserido',
    entered_many: '{{count}} dígitos inseridos',
    entered_other: '{{count}} dígitos inseridos',
  },
  unlock: {
    title: 'Digite seu PIN',
    forgot: 'Esqueci o PIN',
    wrong: 'PIN incorreto.',
    triesLeft_one:
      'PIN incorreto. Resta {{count}} tentativa antes do bloqueio temporário.',
    triesLeft_many:
      'PIN incorreto. Restam {{count}} tentativas antes do bloqueio temporário.',
    triesLeft_other:
      'PIN incorreto. Restam {{count}} tentativas antes do bloqueio temporário.',
    failed: 'Não foi possível verificar o PIN. Tente de novo.',
  },
  wait: {
    seconds: 'Muitas tentativas. Aguarde {{seconds}} s.',
    minutes: 'Muitas tentativas. Aguarde {{time}} min.',
  },
  newPin: {
    title: 'Escolha um PIN',
    titleToReplace: 'Escolha um novo PIN',
    hint: 'Use de 4 a 6 dígitos.',
    repeat: 'Repita o PIN',
    repeatHint: 'Digite os mesmos números de novo.',
    mismatch: 'Os PINs não coincidem. Comece de novo.',
    skip: 'Pular por enquanto',
    alreadySet: 'Seu PIN está definido',
    alreadySetHint:
      'Você pode alterá-lo ou gerar um novo código de recuperação em Ajustes.',
  },
  saveFailed: 'Não foi salvo. Confira o espaço livre e tente de novo.',
  code: {
    title: 'Seu código de recuperação',
    message:
      'Anote e guarde longe deste aparelho. Ele abre o app se você esquecer o PIN.',
    warning:
      'Ele só aparece agora. Sem o PIN ou este código, só resta redefinir o app.',
    replaces: 'O código anterior não funciona mais.',
    leaveTitle: 'Você anotou o código?',
    leaveMessage: 'Ele não pode ser exibido de novo.',
    done: 'Já anotei',
  },
  recovery: {
    title: 'Recuperação',
    message:
      'Digite o código que você anotou e escolha um novo PIN. Seus dados não mudam.',
    label: 'Código de recuperação',
    hint: '12 caracteres. Maiúsculas e espaços não importam.',
    incomplete: 'O código tem exatamente 12 caracteres.',
    wrong: 'Código incorreto. Confira e tente de novo.',
    secretGone:
      'Este aparelho perdeu a chave que verifica seu PIN. Seus dados continuam aqui: use o código de recuperação.',
    noCode: 'Sem o código?',
    noCodeMessage:
      'Então a única forma de entrar é apagar tudo. Depois você pode restaurar um backup.',
  },
  unreadable: {
    title: 'Não é possível ler o bloqueio',
    message:
      'Seu PIN não pode ser verificado, então o app continua bloqueado. Tente de novo ou reinicie o aparelho. Se não resolver, redefina o app e restaure um backup.',
  },
  biometrics: {
    use: 'Usar biometria',
    prompt: 'Desbloquear o Budget Planner',
    usePin: 'Usar PIN',
    changed: 'As digitais ou o rosto cadastrados mudaram. Digite seu PIN.',
    title: 'Desbloqueio por biometria',
    hint: 'Digital ou rosto',
    unavailable: 'Não configurado neste aparelho',
    notChanged: 'Não foi possível alterar o desbloqueio por biometria.',
  },
  settings: {
    title: 'Bloqueio do app',
    set: 'Definir um PIN',
    setHint: 'Impede que outros abram o app',
    change: 'Alterar PIN',
    recovery: 'Novo código de recuperação',
    disable: 'Desativar PIN',
    present: 'Digite seu PIN atual',
    changeHint: 'Depois você escolhe um novo.',
    recoveryHint: 'O novo código substitui o anterior.',
    disableHint: 'O app passará a abrir sem PIN.',
    changed: 'PIN alterado. O código de recuperação continua o mesmo.',
    disabled: 'PIN desativado',
    delay: 'Bloquear após sair',
    atOnce: 'Imediatamente',
    minutes_one: '{{count}} minuto',
    minutes_many: '{{count}} minutos',
    minutes_other: '{{count}} minutos',
  },
  offer: {
    title: 'Bloquear o app com um PIN?',
    message:
      'O backup não contém PIN, então qualquer pessoa com este aparelho pode abrir o app.',
    decline: 'Agora não',
  },
};
