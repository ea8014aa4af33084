import { type ReactNode, useState } from 'react';
import { ListRow } from '../../components/ui/ListRow';

interface Props {
  title: string;
  /** What the hidden fields hold. */
  summary: string;
  startsOpen?: boolean;
  /** Takes the place of the hidden fields, such as what is wrong with them. */
  whileClosed?: ReactNode;
  children: ReactNode;
}

/** Keeps the fields that are seldom changed one tap away. */
export function Disclosure({
  title,
  summary,
  startsOpen = false,
  whileClosed,
  children,
}: Props): ReactNode {
  const [open, setOpen] = useState(startsOpen);
  return (
    <>
      <ListRow
        title={title}
        detail={summary}
        expanded={open}
        endIcon={open ? 'chevron-up' : 'chevron-down'}
        onPress={() => setOpen(!open)}
      />
      {open ? children : whileClosed}
    </>
  );
}
