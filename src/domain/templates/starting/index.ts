import type { Template } from '../template';
import { classic } from './classic';
import { ev } from './ev';
import { jdm } from './jdm';
import { motorcycle } from './motorcycle';
import { pickup } from './pickup';
import { sedan } from './sedan';

export const startingTemplates: Template[] = [sedan, pickup, ev, classic, motorcycle, jdm];
