/**
 * Returns `phaseByDay` with `phase` on `day`. Days without a phase follow along, so that three taps
 * mark a long project: those after a teardown day, and those before any other.
 */
export function setDayPhase(phaseByDay, days, day, phase) {
  const followingDays = days.filter(
    (otherDay) => !phaseByDay[otherDay] && (phase === 'teardown' ? otherDay > day : otherDay < day),
  );
  return {
    ...phaseByDay,
    ...Object.fromEntries([...followingDays, day].map((changedDay) => [changedDay, phase])),
  };
}
