import type { Template } from '../template';
import { classic } from './classic';
import { sedan } from './sedan';

export const startingTemplates: Template[] = [sedan, classic];
