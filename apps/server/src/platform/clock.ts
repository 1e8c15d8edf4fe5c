/** Gives the present as an ISO string. Tests pass one that they can move. */
export type Clock = () => string;

export function systemClock(): string {
  return new Date().toISOString();
}

export const second = 1_000;
export const minute = 60 * second;
export const hour = 60 * minute;
export const day = 24 * hour;

export function shift(moment: string, milliseconds: number): string {
  return new Date(Date.parse(moment) + milliseconds).toISOString();
}
