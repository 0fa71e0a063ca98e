export const timeText = {
  seconds: (seconds: number) => `${seconds}s`,
  minutes: (minutes: number) => `${minutes}m`,
  hours: (hours: number, minutes: number) =>
    minutes ? `${hours}h ${minutes}m` : `${hours}h`,
  days: (days: number) => `${days}d`,
  ago: (duration: string) => `${duration} ago`,
  justNow: 'Just now',
} as const;
