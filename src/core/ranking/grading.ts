/** Chosen on the corpus's tuning and fit parts, by the measure in bench/advice. */
export const GRADING = {
  /** The share of a guessed chance that stands, times its trust. The rest comes from what drummers play. */
  keptAsHeard: 0.8,
  /** How far the first engine's accents count as evidence of kick and snare. */
  accentTrust: 0.85,
  /** And how far a bass line does, of the kick. */
  bassTrust: 0.25,
  /** The chance that a drum which was never heard is really not played. */
  silenceTrust: 0.6,

  // Costs, in likeness. Small ones decide between beats that fit alike, and so keep the first pattern steady.
  /** For a pattern that no player lists. */
  disuseCost: 0.02,
  /** For each octave from the pattern's default tempo. */
  octaveCost: 0.04,
  /** For half or double time. */
  speedCost: 0.03,
  /** For the other hi-hat rate, beyond the strokes that differ. */
  hatRateCost: 0.01,
  /** For a dance pattern under four on the floor with a firm backbeat, which rock drummers play too. */
  danceCost: 0.055,

  // For the rows behind the first.
  /** For each better pattern of the same style, up to `mostRepeats`. */
  repeatCost: 0.012,
  mostRepeats: 8,
  /** The share of a style's cost that counts for the second and third rows, at another speed, and without drums. */
  followerShare: 0.25,
  /** For the second and third rows, a beat gains this share of its unlikeness to the rows above, up to `mostUnlikeness`. */
  varietyShare: 0.4,
  mostUnlikeness: 0.1,
};
