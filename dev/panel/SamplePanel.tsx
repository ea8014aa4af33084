import { type ReactNode, useState } from 'react';
import type { Inspection } from '../../src/domain/record/inspection';
import { describeError } from '../../src/i18n/describeError';
import { loadSample } from '../sample/loadSample';

const LOADING = 'Drawing the photos…';

export function SamplePanel(): ReactNode {
  const [message, setMessage] = useState('A 2019 Honda Civic with ten findings.');
  const load = (status: Inspection['status']): void => {
    setMessage(LOADING);
    loadSample(status).then(
      () => setMessage('Added to the Inspections list.'),
      (error: unknown) => setMessage(`Not loaded. ${describeError(error)}`),
    );
  };
  return (
    <fieldset disabled={message === LOADING}>
      <legend>Sample inspection</legend>
      <p role="status">{message}</p>
      <p>
        <button onClick={() => load('draft')}>Load as a draft</button>{' '}
        <button onClick={() => load('signed')}>Load signed</button>
      </p>
    </fieldset>
  );
}
