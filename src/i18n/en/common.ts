export const common = {
  appName: 'RingTally',
  disclaimer: 'For spectators. Not affiliated with the ATA.',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  done: 'Done',
  retry: 'Retry',
  save: 'Save',
  undo: 'Undo',
  loading: 'Loading',
  loadFailed: 'That didn’t load',
  you: 'You',
  tabs: {home: 'Home', today: 'Today', roster: 'Roster', settings: 'Settings'},
  connection: {
    live: 'Live',
    offline: 'Offline',
    offlineScores: {
      one: 'Offline · 1 score saved on this phone',
      other: 'Offline · %{count} scores saved on this phone',
    },
    offlineChanges: {
      one: 'Offline · 1 change saved on this phone',
      other: 'Offline · %{count} changes saved on this phone',
    },
  },
};
