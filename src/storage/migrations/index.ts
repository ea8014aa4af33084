import { VERSION_1 } from './version1';
import { VERSION_2 } from './version2';

/** One list of statements for each schema version. A released list never changes. */
export const MIGRATIONS: string[][] = [VERSION_1, VERSION_2];
