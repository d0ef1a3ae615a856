export function getStakeMeters(stake: string): number {
  const [kilometers, meters] = stake.slice(1).split('+');
  return Number(kilometers) * 1000 + Number(meters);
}

export function formatStake(meters: number): string {
  return `K${Math.floor(meters / 1000)}+${String(meters % 1000).padStart(3, '0')}`;
}
