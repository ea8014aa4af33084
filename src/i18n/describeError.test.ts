import { z } from 'zod';
import { UserError } from '../domain/basics/userError';
import { describeError } from './describeError';

test.each([
  [new UserError('Delete one first.'), 'Delete one first.'],
  [new UserError('There is not enough space: 2 MB.'), 'There is not enough space: 2 MB.'],
  [new UserError('Not saved.', { cause: new Error('ENOSPC') }), 'storage is full'],
  [new Error('Call rejected', { cause: new Error('database or disk is full') }), 'storage is full'],
  [new Error('database disk image is malformed'), 'saved data is damaged'],
  [new Error('disk I/O error'), 'storage did not answer'],
  [new Error('FOREIGN KEY constraint failed'), 'could not be stored'],
  [z.string().safeParse(1).error, 'Something unexpected'],
  [new SyntaxError('Unexpected token'), 'Something unexpected'],
  [undefined, 'Something unexpected'],
])('%s is told in our own words', (error, words) => {
  expect(describeError(error)).toContain(words);
});
