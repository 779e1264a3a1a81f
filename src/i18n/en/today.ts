export const today = {
  title: 'Today',
  earlierDay: 'Results',
  earlierDays: 'Earlier days',
  backToToday: 'Back to today',
  ringCount: {one: '1 ring', other: '%{count} rings'},
  joinRing: 'Join a ring',
  emptyTitle: 'No rings today',
  emptyMessage: 'Join or create a ring, and every ring and result of its tournament shows up here.',
};
