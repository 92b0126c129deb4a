import { fileURLToPath } from 'node:url';

import { InvalidArgumentError, program } from 'commander';

import { version } from '../package.json';

import { check, type SourceOptions } from './check';
import { init } from './init/init';
import { findApp, findSample } from './preview/builtIn';
import { startPreview } from './preview/preview';
import { isError, messageFor } from './problems';
import { publish, type PublishOptions } from './publish';
import { refuseIfAbsent } from './source/layout';
import { showProgress } from './terminal/progress';
import { describeCheck, describeRelease } from './terminal/summary';

const SOURCE = 'a folder of tables, or one content.json';

const PACKAGE_ROOT = fileURLToPath(new URL('..', import.meta.url));

function parsePort(text: string) {
  if (/^\d+$/.test(text) && Number(text) < 2 ** 16) return Number(text);
  throw new InvalidArgumentError('Expected a number from 0 to 65535.');
}

const readingSource = (name: string) =>
  program
    .command(name)
    .option('--map <image>', "use this image in place of the source's map")
    .option('--pictures <folder>', "use this folder in place of the source's pictures");

program
  .name('wildmark')
  .description('Publishes game data for the Wildmark app.')
  .version(version)
  .showHelpAfterError();

program
  .command('init')
  .description('start a small source that publishes as it is')
  .argument('<dir>', 'the folder to write it to')
  .action(async (dir: string) => {
    await init(dir);
    console.log(`Started a source in ${dir}. To see it in the app:\n  npx wildmark preview ${dir}`);
  });

readingSource('check')
  .description('report every problem in a source')
  .argument('<source>', SOURCE)
  .action(async (source: string, options: SourceOptions) => {
    const checked = await check(source, options);
    console.log(describeCheck(checked));
    if (checked.problems.some(isError)) process.exitCode = 1;
  });

readingSource('publish')
  .description('write a release, ready for any static host')
  .argument('<source>', SOURCE)
  .argument('<out>', 'the folder of the site, with its previous release if there is one')
  .option('--drop-ids', 'publish even though ids of the previous release are gone')
  .action(async (source: string, out: string, options: PublishOptions) => {
    const onProgress = showProgress();
    const release = await publish(source, out, { ...options, onProgress }).finally(onProgress.stop);
    console.log(describeRelease(release));
  });

readingSource('preview')
  .description('show a source in the app, in a browser, and follow its changes')
  .argument('[source]', `${SOURCE} (default: the sample world)`)
  .option('--port <number>', 'the port to listen on; 0 takes any free one', parsePort, 4600)
  .action(async (source: string | undefined, options: SourceOptions & { port: number }) => {
    if (source !== undefined) refuseIfAbsent(source);
    const shown = source === undefined ? findSample(PACKAGE_ROOT) : { source };
    const url = await startPreview({ ...options, ...shown, app: findApp(PACKAGE_ROOT) });
    console.log(`The preview is at ${url} (Ctrl+C stops it)`);
  });

program.parseAsync().catch((error) => {
  console.error(messageFor(error));
  process.exitCode = 1;
});
