import { useState } from 'react';
import { pickFile } from '@/services/device/pick-file';
import { showToast } from '@/store/toast';
import { explainError } from '@/utils/explain-error';
import { useBackend } from './use-backend';
import { useCatchUp, useCircuit } from './use-circuit';

interface OutlineFile {
  /** Asks for a GeoJSON, GPX or KML file. `mayStore` is asked once the user has chosen one. */
  load(mayStore?: () => Promise<boolean>): Promise<void>;
  busy: boolean;
  /** Why the last file was not stored. */
  problem: string | null;
}

/** The server reads the file, so this needs a connection. */
export function useOutlineFile(): OutlineFile {
  const { id } = useCircuit().circuit;
  const backend = useBackend();
  const catchUp = useCatchUp();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  async function load(mayStore = async () => true): Promise<void> {
    setProblem(null);
    try {
      const file = await pickFile();
      if (!file || !(await mayStore())) return;
      setBusy(true);
      await backend.request({ method: 'PUT', path: `/circuits/${id}/outline`, file: file.bytes });
      await catchUp();
      showToast('Outline loaded');
    } catch (error) {
      setProblem(explainError(error));
    } finally {
      setBusy(false);
    }
  }

  return { load, busy, problem };
}
