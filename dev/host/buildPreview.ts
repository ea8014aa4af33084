import { runExpo } from './expo';

void runExpo(['export', '--platform', 'web', 'dev']);
