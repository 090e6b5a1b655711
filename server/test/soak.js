/** SOAK=1 selects the long version of a test. SEED replaces the seed of generated input. */
export const IS_SOAK = process.env.SOAK === '1';
export const SEED = Number(process.env.SEED ?? 20_270_110);
