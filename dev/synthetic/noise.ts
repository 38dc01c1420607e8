/** GPS error drifts over about this long, instead of changing independently at each fix. */
const CORRELATION_TIME_MS = 20_000;

/** Returns a seeded generator of uniform values between 0 and 1, both exclusive. */
export function createRandom(seed: number): () => number {
  // A linear congruential generator. The first product spreads consecutive seeds apart.
  let state = Math.imul(seed, 0x9e3779b9);
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return (state + 0.5) / 2 ** 32;
  };
}

/** Returns a generator of one axis of GPS error, as a Gauss-Markov process with deviation noiseM. */
export function createGpsError(
  random: () => number,
  noiseM: number,
  intervalMs: number,
): () => number {
  const correlation = Math.exp(-intervalMs / CORRELATION_TIME_MS);
  let errorM = 0;
  return () => {
    const gaussian = Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
    errorM = correlation * errorM + Math.sqrt(1 - correlation ** 2) * noiseM * gaussian;
    return errorM;
  };
}
