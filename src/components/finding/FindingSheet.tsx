import { zodResolver } from '@hookform/resolvers/zod';
import { ASSET_TYPE_LABELS, counted, ESCALATIONS, unresolvedFindings } from '@racetrack/domain';
import { useForm } from 'react-hook-form';
import { FieldFrame, FormSheet, showToast } from '@/components/ui';
import { useRecordsView } from '@/hooks/use-records';
import { useSubmit } from '@/hooks/use-submit';
import { dotted } from '@/utils/format';
import { findingForm } from './finding-form';
import { FindingFields } from './FindingFields';
import { FindingRow } from './FindingRow';
import { severityEffect } from './severity';

/** Enough to stop a second report of one fault, without pushing the form out of sight. */
const UNRESOLVED_SHOWN = 3;
const CIRCUMSTANCES = ['position'] as const;

interface FindingSheetProps {
  onClose: () => void;
  assetId?: string;
  walkId?: string;
  incidentId?: string;
  itemCode?: string;
}

export function FindingSheet({ onClose, assetId, walkId, incidentId, itemCode }: FindingSheetProps) {
  const records = useRecordsView();
  const submit = useSubmit();
  const asset = records.get('asset', assetId ?? '');
  const unresolved = asset ? unresolvedFindings(records, asset.id) : [];
  const form = useForm({
    resolver: zodResolver(findingForm),
    defaultValues: { assetId: assetId ?? null, itemCode: itemCode ?? null, note: '', mediaIds: [] },
  });

  return (
    <FormSheet
      title="Report finding"
      subtitle={asset && dotted(asset.code, ASSET_TYPE_LABELS[asset.type])}
      form={form}
      draftKey={`finding:${assetId ?? walkId ?? incidentId}:${itemCode ?? ''}`}
      circumstances={CIRCUMSTANCES}
      saveLabel="Save finding"
      onClose={onClose}
      onSave={async ({ position, ...fields }) => {
        await submit('finding.report', { ...fields, ...position, walkId, incidentId });
        showToast(ESCALATIONS[fields.severity] ? 'Finding saved, and an action created' : 'Finding saved');
      }}
    >
      {unresolved.length > 0 && (
        <FieldFrame label={`Already reported: ${counted(unresolved.length, 'unresolved finding')}`}>
          {unresolved.slice(0, UNRESOLVED_SHOWN).map((finding) => (
            <FindingRow key={finding.id} inert kind="inset" finding={finding} />
          ))}
        </FieldFrame>
      )}
      <FindingFields form={form} hasAsset={assetId !== undefined} effectOf={severityEffect} />
    </FormSheet>
  );
}
