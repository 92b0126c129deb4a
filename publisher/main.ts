import { program } from 'commander';

program.name('wildmark').description('Publishes game data for the Wildmark app.').parse();
