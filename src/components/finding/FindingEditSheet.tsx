import { zodResolver } from '@hookform/resolvers/zod';
import {
  changedFields,
  CONDITION_LABELS,
  ESCALATIONS,
  isMoreSevere,
  type Asset,
  type Finding,
  type Severity,
} from '@racetrack/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet, showToast } from '@/components/ui';
import { useSubmit } from '@/hooks/use-submit';
import { findingForm } from './finding-form';
import { FindingFields } from './FindingFields';
import { severityEffect } from './severity';

interface FindingEditSheetProps {
  finding: Finding;
  onClose: () => void;
  /** The finding had set its asset's condition, and is now less severe. */
  onLowered: () => void;
}

export function FindingEditSheet({ finding: current, onClose, onLowered }: FindingEditSheetProps) {
  const submit = useSubmit();
  // Only what this person changes is sent, so that a colleague's edit made meanwhile stands.
  const [opened] = useState(current);
  const { id: findingId, severity, note, itemCode, assetId, mediaIds, lat, lng } = opened;
  const form = useForm({
    resolver: zodResolver(findingForm),
    defaultValues: { severity, note, itemCode, assetId, mediaIds, position: { lat, lng } },
  });
  const lowers = (to: Severity): boolean => isMoreSevere(severity, to) && severity in ESCALATIONS;

  function effectOf(to: Severity, asset: Asset | undefined): string | null {
    if (isMoreSevere(to, opened.peakSeverity)) return severityEffect(to, asset);
    if (!lowers(to)) return null;
    return `Lowering it undoes nothing: its action stays${asset ? `, and ${asset.code} stays ${CONDITION_LABELS[asset.condition].toLowerCase()}` : ''}.`;
  }

  return (
    <FormSheet
      title="Edit finding"
      form={form}
      draftKey={`finding:${findingId}`}
      saveLabel="Save"
      onClose={onClose}
      onSave={async ({ position, ...fields }) => {
        const hasMoved = position.lat !== lat || position.lng !== lng;
        await submit('finding.update', {
          findingId,
          ...changedFields(opened, fields),
          ...(hasMoved && position),
        });
        showToast('Finding saved');
        if (lowers(fields.severity)) onLowered();
      }}
    >
      <FindingFields form={form} hasAsset={assetId !== null} effectOf={effectOf} />
    </FormSheet>
  );
}
