import { VERSION_1 } from './version1';

/** One list of statements for each schema version. A released list never changes. */
export const MIGRATIONS: string[][] = [VERSION_1];
