import { ASSET_TYPE_LABELS, REGISTER_COLUMNS } from '@racetrack/domain';
import { View } from 'react-native';
import { AppText, Panel } from '@/components/ui';
import { TemplateButton } from './TemplateButton';

const COLUMN_HELP = {
  code: 'Required. A code that is in the register updates that asset.',
  type: `Required for a new asset: ${Object.values(ASSET_TYPE_LABELS).join(', ')}.`,
  sector: 'Required for a new asset. The import can create the sectors that you lack.',
  'lat, lng': 'Decimal degrees. They put the asset on the map.',
  'distance_m, side': "Or metres from the start line, and the driver's left or right.",
  'installed_on, condition, notes': 'Optional. An empty cell changes nothing.',
};

export function RegisterGuide() {
  return (
    <Panel title="Columns" aside="CSV or XLSX, up to 20 MB">
      {Object.entries(COLUMN_HELP).map(([columns, help]) => (
        <View key={columns}>
          <AppText variant="label">{columns}</AppText>
          <AppText variant="caption" tone="soft">
            {help}
          </AppText>
        </View>
      ))}
      <TemplateButton title="Register template" columns={REGISTER_COLUMNS} />
    </Panel>
  );
}
