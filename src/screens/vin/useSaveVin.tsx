import { type ReactNode, useState } from 'react';
import type { Edit } from '../../domain/inspection/edits';
import { entryOrBlank } from '../../domain/inspection/entries';
import { identifyAfresh, mayBeAnotherVehicle, typedNames } from '../../domain/inspection/otherVin';
import { identifyVehicle } from '../../domain/inspection/vehicleEdits';
import type { Identity } from '../../domain/topics/vehicle/vehicleEntries';
import { useEdit } from '../../hooks/useEdit';
import { useInspection } from '../../hooks/useInspection';
import { useStartAnotherVehicle } from '../../hooks/useInspections';
import { usePlanGate } from '../../hooks/usePlan';
import { type WhichAnswer, WhichVehicle } from './WhichVehicle';

interface Outcomes {
  onSaved: () => void;
  onStartedAnother: (inspectionId: string) => void;
}

/** Saves a confirmed VIN, after asking whose it is if work was recorded under another. */
export function useSaveVin({ onSaved, onStartedAnother }: Outcomes): {
  save: (identity: Identity) => void;
  question: ReactNode;
} {
  const edit = useEdit();
  const gate = usePlanGate();
  const starting = useStartAnotherVehicle();
  const draft = useInspection((inspection) => (inspection.status === 'draft' ? inspection : null));
  const [asked, setAsked] = useState<Identity | null>(null);

  const apply = (change: Edit): void => {
    if (edit(change)) onSaved();
  };
  const save = (identity: Identity): void => {
    // Confirm stays in reach while a slow disk writes the new draft.
    if (starting.isPending || starting.isSuccess) return;
    if (draft && mayBeAnotherVehicle(draft, identity.vin)) setAsked(identity);
    else apply(identifyVehicle(identity));
  };
  if (!draft || !asked) return { save, question: null };

  const answer = (which: WhichAnswer): void => {
    setAsked(null);
    if (which === 'same') return apply(identifyAfresh(asked));
    if (which === 'sameAsTyped') return apply(identifyVehicle(asked));
    gate('inspection', () =>
      starting.mutate({ beside: draft, identity: asked }, { onSuccess: onStartedAnother }),
    );
  };
  const question = (
    <WhichVehicle
      oldVin={entryOrBlank(draft.entries, 'identity').vin}
      typed={typedNames(draft).join(' ')}
      onAnswer={answer}
      onCancel={() => setAsked(null)}
    />
  );
  return { save, question };
}
