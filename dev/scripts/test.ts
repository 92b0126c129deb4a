import { findBrowser, NO_BROWSER } from './findBrowser';
import { run } from './run';

function browserTests() {
  if (findBrowser()) return run('playwright test');
  console.warn(NO_BROWSER);
  return process.env.CI ? false : undefined;
}

const checks = {
  Formatting: () => run('prettier --check .'),
  Lint: () => run('eslint --max-warnings 0 .'),
  Types: () => run('tsc --noEmit'),
  'Unused code': () => run('knip'),
  'Jest (Node, iOS and Android)': () => run('jest'),
  'Playwright (Chromium, by touch)': browserTests,
};

const outcomes = Object.entries(checks).map(([name, check]) => {
  console.log(`\n── ${name}`);
  return { name, passed: check() };
});

console.log();
for (const { name, passed } of outcomes) {
  console.log(`${passed === undefined ? 'skipped' : passed ? 'passed ' : 'FAILED '} ${name}`);
}
if (outcomes.some(({ passed }) => passed === false)) process.exitCode = 1;
