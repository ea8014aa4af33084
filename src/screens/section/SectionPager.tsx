import { Activity, type ReactElement, type ReactNode, useEffect, useState } from 'react';

/** The page in sight draws its own further rows first. */
const SETTLING_MS = 200;

/** Pages are told apart by their keys. */
interface Props {
  shown: ReactElement;
  next?: ReactElement;
}

/**
 * Prepares the next page while React is idle. Until it is shown it has no layout, no effects and no
 * subscriptions, so screen readers miss it and an answer never redraws it.
 */
export function SectionPager({ shown, next }: Props): ReactNode {
  const [settledOn, setSettledOn] = useState<string | null>(null);
  // A page that was left is dropped and never hidden, so that it reopens at its top.
  if (settledOn !== null && settledOn !== shown.key) setSettledOn(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledOn(shown.key), SETTLING_MS);
    return () => clearTimeout(timer);
  }, [shown.key]);
  const pages = next && settledOn === shown.key ? [shown, next] : [shown];
  return pages.map((page) => (
    <Activity key={page.key} mode={page === shown ? 'visible' : 'hidden'}>
      {page}
    </Activity>
  ));
}
