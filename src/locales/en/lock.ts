export const lock = {
  pad: {
    erase: 'Delete last digit',
    submit: 'Confirm PIN',
    entered_one: '{{count}} digit entered',
    entered_other: '{{count}} digits entered',
  },
  unlock: {
    title: 'Enter your PIN',
    forgot: 'Forgot PIN',
    wrong: 'Wrong PIN.',
    triesLeft_one: 'Wrong PIN. {{count}} more try before a wait.',
    triesLeft_other: 'Wrong PIN. {{count}} more tries before a wait.',
    failed: 'The PIN could not be checked. Try again.',
  },
  wait: {
    seconds: 'Too many tries. Wait {{seconds}} s.',
    minutes: 'Too many tries. Wait {{time}} min.',
  },
  newPin: {
    title: 'Choose a PIN',
    titleToReplace: 'Choose a new PIN',
    hint: 'Use 4 to 6 digits.',
    repeat: 'Repeat the PIN',
    repeatHint: 'Enter the same digits again.',
    mismatch: 'The PINs did not match. Start again.',
    skip: 'Skip for now',
    alreadySet: 'Your PIN is set',
    alreadySetHint: 'You can change it or get a new recovery code in Settings.',
  },
  saveFailed: 'Not saved. Check your free storage and try again.',
  code: {
    title: 'Your recovery code',
    message:
      'Write it down and keep it away from this device. It opens the app if you forget your PIN.',
    warning:
      'It is shown only now. Without the PIN or this code, you can only reset the app.',
    replaces: 'Your earlier code no longer works.',
    leaveTitle: 'Have you written the code down?',
    leaveMessage: 'It cannot be shown again.',
    done: 'I have written it down',
  },
  recovery: {
    title: 'Recovery',
    message:
      'Enter the code that you wrote down, then choose a new PIN. Your data stays as it is.',
    label: 'Recovery code',
    hint: '12 characters. Case and spaces do not matter.',
    incomplete: 'The code has exactly 12 characters.',
    wrong: 'This code is not right. Check it and try again.',
    secretGone:
      'This device has lost the key that checks your PIN. Your data is still here: use your recovery code.',
    noCode: 'No code?',
    noCodeMessage:
      'Then the only way in is to erase everything. You can restore a backup afterwards.',
  },
  unreadable: {
    title: 'The lock cannot be read',
    message:
      'Your PIN cannot be checked, so the app stays locked. Retry, or restart the device. If that does not help, reset the app and restore a backup.',
  },
  biometrics: {
    use: 'Use biometrics',
    prompt: 'Unlock Budget Planner',
    usePin: 'Use PIN',
    changed: 'Your fingerprints or face changed. Enter your PIN.',
    title: 'Biometric unlock',
    hint: 'Fingerprint or face',
    unavailable: 'Not set up on this device',
    notChanged: 'Biometric unlock could not be changed.',
  },
  settings: {
    title: 'App lock',
    set: 'Set a PIN',
    setHint: 'Keeps others out of the app',
    change: 'Change PIN',
    recovery: 'New recovery code',
    disable: 'Turn off PIN',
    present: 'Enter your current PIN',
    changeHint: 'Then you choose a new one.',
    recoveryHint: 'The new code replaces your earlier one.',
    disableHint: 'The app will then open without a PIN.',
    changed: 'PIN changed. Your recovery code stays the same.',
    disabled: 'PIN turned off',
    delay: 'Lock after leaving',
    atOnce: 'Immediately',
    minutes_one: '{{count}} minute',
    minutes_other: '{{count}} minutes',
  },
  offer: {
    title: 'Lock the app with a PIN?',
    message:
      'A backup holds no PIN, so anyone with this device can open the app.',
    decline: 'Not now',
  },
};
