import { ensureDataset, OUTPUT_DIRECTORY } from '../writeDataset';

ensureDataset(OUTPUT_DIRECTORY);
