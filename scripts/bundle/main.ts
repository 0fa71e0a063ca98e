// Builds and checks both release bundles. Arguments go to Metro, as in --max-workers 2.
import { buildBundle, ROOT } from './build';
import { faultsOf, megabytes, PLATFORMS } from './checks';

for (const platform of PLATFORMS) {
  console.log(`${platform}: bundling`);
  const bundle = buildBundle(platform, process.argv.slice(2));
  console.log(
    `${platform}: ${megabytes(bundle.scriptBytes)} of JavaScript,`,
    `${megabytes(bundle.bytecodeBytes)} of Hermes bytecode,`,
    `${bundle.autolinked.length} native packages linked`,
  );
  for (const fault of faultsOf(bundle, ROOT)) {
    console.error(`${platform}: ${fault}`);
    process.exitCode = 1;
  }
}
