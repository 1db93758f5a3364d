/** Chosen on the corpus's tuning part, by the measure in bench/advice. */
export const GRADING = {
  /** The share of a heard chance that stands. The rest comes from what drummers play. */
  keptAsHeard: 0.8,
  /** How far the first engine's accents count as evidence of kick and snare. */
  accentTrust: 0.85,
  /** And how far a bass line does, of the kick. */
  bassTrust: 0.25,
  /** By this much another bar line must explain the drums better than the one that was heard. */
  downbeatLogOdds: 7,

  // Costs, in likeness. Small ones decide between beats that fit alike, and so keep the first pattern steady.
  /** For a pattern that no player lists. */
  disuseCost: 0.02,
  /** For each octave from the pattern's default tempo. */
  octaveCost: 0.02,
  /** For half or double time. */
  speedCost: 0.03,
  /** For the other hi-hat rate, beyond the strokes that differ. */
  hatRateCost: 0.01,
  /** For a dance pattern under four on the floor with a firm backbeat, which rock drummers play too. */
  danceCost: 0.055,
  /** For a style that may not lead, while it stays behind the first pattern. */
  followerCost: 0.02,
};
