import { program } from 'commander';

import { check, type SourceOptions } from './check';
import { describeProblems, isError, messageFor } from './problems';
import { publish, type PublishOptions } from './publish';
import { showProgress } from './terminal/progress';
import { describeContent, describeRelease } from './terminal/summary';

const SOURCE = 'a folder of tables, or one content.json';

const readingSource = (name: string) =>
  program
    .command(name)
    .option('--map <image>', "use this image in place of the source's map")
    .option('--pictures <folder>', "use this folder in place of the source's pictures");

program
  .name('wildmark')
  .description('Publishes game data for the Wildmark app.')
  .showHelpAfterError();

readingSource('check')
  .description('report every problem in a source')
  .argument('<source>', SOURCE)
  .action(async (source: string, options: SourceOptions) => {
    const { problems, content } = await check(source, options);
    console.log(`Read ${describeContent(content)}\n${describeProblems(problems)}`);
    if (problems.some(isError)) process.exitCode = 1;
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

program.parseAsync().catch((error) => {
  console.error(messageFor(error));
  process.exitCode = 1;
});
