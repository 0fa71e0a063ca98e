import { exitWithCause } from '../exit';
import { program } from './program';

program.parseAsync().catch(exitWithCause);
