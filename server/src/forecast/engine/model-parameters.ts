/** The parameters that the benchmark cross-validates. */
export interface ModelParameters {
  /** The change in kg that makes a pace half credible, for each kg² of deviation from its line. */
  deviationPenalty: number;
  /** The daily smoothing factor of that deviation, which filters out scale noise. */
  deviationSmoothing: number;
  /** The daily smoothing factor of the current weight. */
  levelSmoothing: number;
}

export const MODEL_PARAMETERS: ModelParameters = {
  deviationPenalty: 24,
  deviationSmoothing: 0.3,
  levelSmoothing: 0.5,
};
