import { z } from 'zod';

/** Ids become file names, so a stored one may hold nothing that could leave its folder. */
export const idSchema = z.string().regex(/^[\w-]+$/);
