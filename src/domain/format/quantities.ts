/** "1 step", "2 steps". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "2h 25m", "45m", "0m". Hours are never folded into days, since a working day has no fixed length. */
export function formatDuration(hours: number): string {
  const totalMinutes = Math.round(Math.abs(hours) * 60);
  const wholeHours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (wholeHours === 0) return `${minutes}m`;
  return minutes === 0 ? `${wholeHours}h` : `${wholeHours}h ${minutes}m`;
}

/** "+1h 15m", "−20m", "0m". */
export function formatDurationDifference(hours: number): string {
  if (Math.round(Math.abs(hours) * 60) === 0) return '0m';
  return `${hours > 0 ? '+' : '−'}${formatDuration(hours)}`;
}

/** Wall-clock time: "2h 25m" below two days, then "3 days". */
export function formatElapsedTime(hours: number): string {
  const absoluteHours = Math.abs(hours);
  if (absoluteHours < 48) return formatDuration(absoluteHours);
  return formatCount(Math.round(absoluteHours / 24), 'day');
}

const BYTE_UNITS = [
  { name: 'GB', bytes: 1e9 },
  { name: 'MB', bytes: 1e6 },
  { name: 'KB', bytes: 1e3 },
];

/** "2.4 MB". */
export function formatBytes(byteCount: number): string {
  const unit = BYTE_UNITS.find(({ bytes }) => byteCount >= bytes);
  if (!unit) return formatCount(byteCount, 'byte');
  const amount = byteCount / unit.bytes;
  return `${Number(amount.toFixed(amount < 10 ? 1 : 0))} ${unit.name}`;
}

/** "Jun", "Jun and Sora", "Jun, Sora and 3 more". */
export function formatNameList(names: readonly string[], maxNameCount = 3): string {
  const parts =
    names.length <= maxNameCount
      ? names
      : [...names.slice(0, maxNameCount - 1), `${names.length - maxNameCount + 1} more`];
  return parts.length < 2 ? parts.join('') : `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;
}
