export const scoringLimit = {
  title: 'Switch, watch only, or upgrade',
  titleWithoutWatch: 'Switch or upgrade',
  ringName: '%{event} in %{label}',
  message: 'You’re scoring %{ring}. The free plan scores one ring at a time.',
  anotherRing: 'another ring',
  switch: 'Switch',
  switchHint: 'Score this ring and watch %{ring}. Your scores there are kept.',
  watch: 'Watch only',
  watchHint: 'Follow this ring and keep scoring %{ring}.',
  upgrade: 'Upgrade',
  upgradeHint: 'Score several rings at once with Premium.',
};
