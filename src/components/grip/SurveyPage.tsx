import {
  counted,
  GRIP_BAND_LABELS,
  GRIP_SEGMENT_M,
  isLowGrip,
  type GripBand,
  type GripSegment,
  type GripSurvey,
} from '@racetrack/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { FirstFew } from '@/components/import/FirstFew';
import { CircuitMap } from '@/components/map/CircuitMap';
import { AppText, Notice, Page, Panel, Pill, SectionTitle } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { CORNERS } from '@/theme/tokens';
import { dotted, showDay, showMetres } from '@/utils/format';
import { bandTone, countInBand } from './grip-words';
import { GripChart } from './GripChart';
import { SegmentCard } from './SegmentCard';

const MAP_STYLE = { height: 260, borderRadius: CORNERS.card };
const BANDS = Object.keys(GRIP_BAND_LABELS) as GripBand[];

export function SurveyPage({ survey }: { survey: GripSurvey }) {
  const { circuit, paths } = useCircuit();
  const { id, segments } = survey;
  const [chosen, setChosen] = useState<GripSegment | null>(null);
  const low = segments
    .filter(isLowGrip)
    .sort((a, b) => Number(b.band === 'poor') - Number(a.band === 'poor') || a.startM - b.startM);
  const lastM = segments[segments.length - 1]!.endM;
  return (
    <Page
      title={`Grip, ${showDay(survey.surveyedOn)}`}
      subtitle={dotted(survey.provider, counted(survey.pointCount, 'reading'))}
      back={paths.grip}
    >
      {lastM > circuit.lengthM + GRIP_SEGMENT_M && (
        <Notice
          tone="monitor"
          message={`The readings run to ${showMetres(lastM)}, and the lap is ${showMetres(circuit.lengthM)}. Go by the map, not the metres.`}
        />
      )}
      <Panel title="Grip along the lap" aside={`Mean mu per ${GRIP_SEGMENT_M} m`}>
        <GripChart segments={segments} chosen={chosen} />
        <View className="flex-row flex-wrap gap-2">
          {BANDS.filter((band) => countInBand(segments, band) > 0).map((band) => (
            <Pill
              key={band}
              tone={bandTone(band)}
              label={`${GRIP_BAND_LABELS[band]} ${countInBand(segments, band)}`}
            />
          ))}
        </View>
      </Panel>
      <CircuitMap
        label="Grip by segment"
        style={MAP_STYLE}
        grip={segments}
        onTap={({ segment }) => setChosen(segment)}
      />
      {chosen && <SegmentCard surveyId={id} segment={chosen} />}
      <SectionTitle title="Low segments" aside={low.length > 0 ? 'Poor first' : undefined} />
      {low.length === 0 ? (
        <AppText tone="soft">Every segment that has readings is in the good band.</AppText>
      ) : (
        <FirstFew noun="low segments" items={low} first={10}>
          {(segment) => <SegmentCard surveyId={id} segment={segment} />}
        </FirstFew>
      )}
    </Page>
  );
}
