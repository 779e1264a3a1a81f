export const failures = {
  crashTitle: 'RingTally hit a problem',
  crashMessage: 'This screen stopped working. The scores you already saved are still here.',
  restart: 'Restart RingTally',
  storageTitle: 'Can’t save on this phone',
  storageMessage: 'Free up storage, and keep RingTally open until you’re online.',
  queueTitle: 'Scores aren’t being sent',
  queueMessage: 'They’re saved on this phone, and RingTally keeps trying.',
};
