export const failures = {
  crashTitle: 'RingTally hit a problem',
  crashMessage: 'This screen stopped working. The scores you already saved are still here.',
  restart: 'Restart RingTally',
  storageTitle: 'This phone can’t save',
  storageMessage: 'Free up storage. Keep the app open until you’re online.',
  queueTitle: 'Scores aren’t being sent',
  queueMessage: 'They’re saved on this phone, and RingTally keeps trying.',
};
