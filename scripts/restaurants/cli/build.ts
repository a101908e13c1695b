import { DEFAULT_MENU_DIRECTORY } from '../buildDataset';
import { OUTPUT_DIRECTORY, writeDataset } from '../writeDataset';
import { runCommand } from './runCommand';

runCommand(
  (directory) => console.log(writeDataset(directory, OUTPUT_DIRECTORY)),
  DEFAULT_MENU_DIRECTORY,
);
