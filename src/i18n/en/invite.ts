export const invite = {
  title: 'Invite to %{ring}',
  hint: 'Anyone who scans this sees the same scores, live.',
  qrCode: 'QR code to join %{ring}',
  orEnterCode: 'Or enter the code',
  code: 'Join code %{characters}',
  copy: 'Copy',
  copied: 'Code copied',
  share: 'Share',
  shareText:
    'Follow %{ring} (%{details}) live on RingTally. Join with code %{code} or open %{link}',
  goToRing: 'Go to ring',
  sendingTitle: 'Getting your code',
  offlineTitle: 'No signal, so no code yet',
  pendingMessage:
    'This ring is saved on your phone, so you can start scoring now. Its code appears here once it syncs.',
  unknownTitle: 'Ask a scorer for the code',
  unknownMessage: 'Only people who created this ring or joined with its code can invite others.',
  closedTitle: 'This ring has closed',
  closedMessage: 'Its code no longer works. You can share the results from the podium.',
};
