/** The session's label, or else its mode. */
export const getSessionTitle = (t, { label, mode }) =>
  label ?? t(`focus.modes.${mode}`);

/** What the session is doing now, such as 'Round 2 of 4' or 'Paused'. */
export function getSessionStatus(t, { state, phase, rounds, saveError }) {
  if (saveError) {
    return t('focus.finished');
  }
  if (state === 'paused') {
    return t('focus.paused');
  }
  if (phase.type !== 'work') {
    return t(`focus.phases.${phase.type}`);
  }
  return rounds === null
    ? t('focus.focusing')
    : t('focus.round', { round: phase.round, rounds });
}
