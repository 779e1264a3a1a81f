export const joinRing = {
  title: 'Join ring',
  join: 'Join',
  role: 'Join as',
  roles: {watcher: 'Watcher', scorer: 'Scorer'},
  roleHints: {
    watcher: 'Follow the scores and the ranking, live.',
    scorer: 'Enter scores for everyone in the ring to see.',
  },
  scanHint: 'Point your camera at the ring’s QR code.',
  foreignQrCode: 'That QR code isn’t from RingTally.',
  cameraDenied: 'To scan instead, allow the camera in your phone’s settings.',
  cameraFailed: 'The camera didn’t start. Enter the code instead.',
  code: 'Join code',
  orEnterCode: 'Or enter the code',
  codePlaceholder: '6 characters',
  codeLength: 'A join code has 6 letters and numbers.',
  queueNotSent: 'Your other ring still has scores to send. Check your signal and try again.',
};
