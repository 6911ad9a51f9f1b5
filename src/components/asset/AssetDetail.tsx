import { ASSET_TYPE_LABELS, mayInspect, mayManage, positionOf, type Asset } from '@racetrack/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { CheckTile } from '@/components/condition/CheckTile';
import { ConditionPill } from '@/components/condition/ConditionPill';
import { SetConditionSheet } from '@/components/condition/SetConditionSheet';
import { FindingSheet } from '@/components/finding/FindingSheet';
import { ConditionPanel } from '@/components/history/ConditionPanel';
import { MiniMap } from '@/components/map/MiniMap';
import { MediaStrip } from '@/components/media/MediaStrip';
import { PendingMark } from '@/components/sync/PendingMark';
import { RefusalNotice } from '@/components/sync/RefusalNotice';
import { AppButton, Facts, Page, Panel } from '@/components/ui';
import { useByline } from '@/hooks/use-byline';
import { useCircuit } from '@/hooks/use-circuit';
import { usePlaces } from '@/hooks/use-places';
import { useSubmit } from '@/hooks/use-submit';
import { dotted, showDay, showMoment } from '@/utils/format';
import { AssetMenu } from './AssetMenu';
import { AssetNotices } from './AssetNotices';

const MAP_STYLE = { flex: 1, minHeight: 96 };

export function AssetDetail({ asset }: { asset: Asset }) {
  const { circuit, actor, paths } = useCircuit();
  const submit = useSubmit();
  const byline = useByline();
  const place = usePlaces().describe(asset);
  const [sheet, setSheet] = useState<'condition' | 'finding' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const position = positionOf(asset);
  const isLive = !asset.archivedAt;
  const canInspect = isLive && mayInspect(actor);
  const addPhoto = async (mediaId: string): Promise<void> => {
    await submit('asset.update', { assetId: asset.id, mediaIds: [mediaId] });
  };

  return (
    <Page
      title={asset.code}
      subtitle={dotted(ASSET_TYPE_LABELS[asset.type], place)}
      back={paths.home()}
      right={
        <View className="flex-row items-center gap-1">
          <PendingMark compact recordId={asset.id} />
          <ConditionPill condition={asset.condition} />
          <AssetMenu asset={asset} />
        </View>
      }
      footer={
        canInspect && (
          <>
            <AppButton grow kind="secondary" label="Set condition" onPress={() => setSheet('condition')} />
            <AppButton grow label="Report finding" onPress={() => setSheet('finding')} />
          </>
        )
      }
    >
      <RefusalNotice recordId={asset.id} />
      <AssetNotices asset={asset} />
      {(position || canInspect) && (
        <View className="flex-row gap-2">
          {canInspect && <CheckTile asset={asset} />}
          {position && (
            <MiniMap
              position={position}
              condition={asset.condition}
              label={`Where ${asset.code} is`}
              style={MAP_STYLE}
            />
          )}
        </View>
      )}
      <ConditionPanel asset={asset} />
      <MediaStrip
        label="Photos"
        kinds={['photo']}
        mediaIds={asset.mediaIds}
        onAdd={isLive && mayManage(actor) ? addPhoto : undefined}
      />
      <Panel>
        <Facts
          facts={{
            'Last checked': asset.lastCheckedAt ? showMoment(asset.lastCheckedAt, circuit.timeZone) : 'Never',
            Installed: asset.installedOn ? showDay(asset.installedOn) : 'Not recorded',
            Notes: asset.notes,
            Position: position && `${position.lat.toFixed(6)}, ${position.lng.toFixed(6)}`,
            Updated: byline(asset.updatedBy, asset.updatedAt),
          }}
        />
      </Panel>
      {sheet === 'condition' && <SetConditionSheet asset={asset} onClose={closeSheet} />}
      {sheet === 'finding' && <FindingSheet assetId={asset.id} onClose={closeSheet} />}
    </Page>
  );
}
