/** When the button was pressed. Left out or in the future, it is the arrival. */
export const resolveTappedAt = (
  tappedAt: string | undefined,
  now: number,
): number =>
  tappedAt ? Math.max(0, Math.min(Date.parse(tappedAt), now)) : now;
