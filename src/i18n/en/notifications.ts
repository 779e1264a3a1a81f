export const notifications = {
  channel: 'Results and link requests',
  ringClosed: '%{ring} has closed',
  seePodium: 'See the podium',
  athletePlaced: '%{name} placed %{ordinal}',
  linkRequested: 'New link request',
  links: {
    invitation: '%{name} invited you to follow an athlete.',
    request: '%{name} asked to follow one of your athletes.',
  },
  unnamedSender: 'Someone',
};
