const WIDEST_DIGIT_EM = 0.66;

/** Text cannot be measured before it is drawn, so this errs on the wide side. */
export const labelWidth = (label: string, fontSize: number) =>
  (label.length + (label.includes('%') ? 0.6 : 0) - (label.match(/[.,\u00a0 ]/g)?.length ?? 0) / 2) *
  fontSize *
  WIDEST_DIGIT_EM;
