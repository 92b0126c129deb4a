import { program } from 'commander';

import { publish } from './publish';
import { showProgress } from './terminal/progress';
import { describeRelease } from './terminal/summary';

program.name('wildmark').description('Publishes game data for the Wildmark app.');

program
  .command('publish <source> <out>')
  .option('--map <image>')
  .option('--drop-ids')
  .action(async (source: string, out: string, options) => {
    const release = await publish(source, out, { ...options, onProgress: showProgress() });
    console.log(describeRelease(release));
  });

void program.parseAsync();
