export const trials = {
  title: 'Weekly trials',
  resetCountdown: 'Resets in',
  thisWeek: 'This week',
  nextWeek: 'Next week',
  dateRange: '{{start}} – {{end}}',
  progress: '{{current, number}} of {{total, number}} done',
  nextWeekUnknown: 'Next week’s trials haven’t been announced yet.',
  betweenWeeks: {
    countdown: 'New trials in',
    message: 'Last week’s trials have closed. Your checklist starts fresh when the new ones open.',
    upcoming: 'Coming up',
  },
  stale: {
    title: 'The last trials have ended',
    message: 'They closed on {{date}}, and the new ones haven’t arrived yet.',
  },
  empty: {
    title: 'No trials right now',
    message: 'No trials are scheduled. They show up here as soon as they are announced.',
  },
  check: 'Check for new trials',
  summary: {
    betweenWeeks: 'New in {{duration}}',
    stale: 'Week ended',
    fallback: 'Every week',
  },
} as const;
