import { useCallback, useContext, useEffect, useMemo, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { changedValues, draftValues, FormDraft } from '@/services/form-draft';
import { CircuitContext } from './use-circuit';
import { useEngine } from './use-engine';

export interface DraftControls {
  /** Whether the form was filled from an earlier visit. */
  restored: boolean;
  /** Call this after saving, and when the user abandons the form. */
  clear(): void;
}

const NONE: readonly never[] = [];

/**
 * Keeps what the user has changed in a form over a restart. Fields that they left alone are not kept, so an old
 * draft cannot undo a colleague's edit. `key` names the form within the user's circuit. Values must be JSON.
 * `circumstances` are as for `draftValues`, and must be a constant.
 */
export function useFormDraft<Values extends FieldValues, Context, Output>(
  key: string,
  form: UseFormReturn<Values, Context, Output>,
  circumstances: readonly (keyof Values & string)[] = NONE,
): DraftControls {
  const { storage, userId } = useEngine();
  const circuitId = useContext(CircuitContext)?.circuit.id ?? 'none';
  const draft = useMemo(
    () => new FormDraft(storage, userId, `${circuitId}/${key}`),
    [storage, userId, circuitId, key],
  );
  const [restored, setRestored] = useState(false);
  const { subscribe, getValues, setValue, control } = form;

  useEffect(() => {
    let isMounted = true;
    const toKeep = () => draftValues(control._defaultValues, getValues(), circumstances);
    draft.read((kept) => {
      if (!isMounted) return;
      const typedSince = changedValues(control._defaultValues, getValues());
      const fields = Object.entries(kept).filter(([field]) => !(field in typedSince));
      for (const [field, value] of fields)
        setValue(field as Path<Values>, value as never, { shouldDirty: true });
      setRestored(fields.length > 0);
    });
    const unsubscribe = subscribe({ formState: { values: true }, callback: () => draft.keep(toKeep) });
    return () => {
      isMounted = false;
      unsubscribe();
    };
  }, [draft, subscribe, getValues, setValue, control, circumstances]);

  const clear = useCallback(() => {
    draft.clear();
    setRestored(false);
  }, [draft]);
  return { restored, clear };
}
