import { compareText, type Finding } from '@racetrack/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { FindingRow } from '@/components/finding/FindingRow';
import { AppButton, SectionTitle } from '@/components/ui';

/** While walking, the checklist below must stay within reach. */
const SHOWN_WHILE_WALKING = 3;

export function WalkFindings({ findings, walking }: { findings: readonly Finding[]; walking: boolean }) {
  const [expanded, setExpanded] = useState(false);
  if (walking && findings.length === 0) return null;
  const latestFirst = [...findings].sort((a, b) => compareText(b.observedAt, a.observedAt));
  const shown = walking && !expanded ? latestFirst.slice(0, SHOWN_WHILE_WALKING) : latestFirst;
  return (
    <View className="gap-2">
      <SectionTitle title="Findings" aside={findings.length > 0 ? String(findings.length) : 'None'} />
      {shown.map((finding) => (
        <FindingRow key={finding.id} finding={finding} />
      ))}
      {shown.length < findings.length && (
        <AppButton kind="text" label={`Show all ${findings.length}`} onPress={() => setExpanded(true)} />
      )}
    </View>
  );
}
