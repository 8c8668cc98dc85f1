import { Argument, program } from 'commander';
import { STEPS, type Tally } from './test-steps';

const chosen = program
  .name('npm test --')
  .addArgument(new Argument('[steps...]', 'run only these').choices(Object.keys(STEPS)))
  .parse().args;

const total: Tally = { passed: 0, failed: 0 };
const summary: string[] = [];

for (const [name, step] of Object.entries(STEPS)) {
  if (chosen.length > 0 && !chosen.includes(name)) continue;
  console.log(`\n── ${name}`);
  const began = performance.now();
  const { passed, failed } = await step().catch((error: unknown) => {
    console.error(String(error));
    return { passed: 0, failed: 1 };
  });
  total.passed += passed;
  total.failed += failed;
  const seconds = Math.round((performance.now() - began) / 1000);
  const cases = passed ? `  ${passed} tests` : '';
  summary.push(
    `${failed ? 'FAIL' : 'ok  '}  ${name.padEnd(9)}${`${seconds} s`.padStart(6)}${cases}`,
  );
}

console.log(`\n${summary.join('\n')}\n\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed ? 1 : 0;
