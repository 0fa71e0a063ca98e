// Property tests repeat exactly; PROPERTY_SEED explores other cases.
require('fast-check').configureGlobal({
  seed: Number(process.env.PROPERTY_SEED ?? 1),
});
