import { useEffect, useState } from 'react';

const GLANCE_MS = 1000;

/** True for a moment after the call, so that a slow second tap cannot pass a section unseen. */
export function useJustMovedOn(): [justMovedOn: boolean, noteMovedOn: () => void] {
  const [justMovedOn, setJustMovedOn] = useState(false);
  useEffect(() => {
    if (!justMovedOn) return;
    const timer = setTimeout(() => setJustMovedOn(false), GLANCE_MS);
    return () => clearTimeout(timer);
  }, [justMovedOn]);
  return [justMovedOn, () => setJustMovedOn(true)];
}
