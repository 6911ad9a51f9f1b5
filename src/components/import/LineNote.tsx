import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui';
import { dotted } from '@/utils/format';

interface LineNoteProps {
  line: number;
  code?: string;
  text: string;
  right?: ReactNode;
}

/** What an import has to say about one line of its file. The text is never cut short. */
export function LineNote({ line, code, text, right }: LineNoteProps) {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <AppText variant="label">{dotted(code, code ? `line ${line}` : `Line ${line}`)}</AppText>
        <AppText variant="caption" tone="soft" selectable>
          {text}
        </AppText>
      </View>
      {right}
    </View>
  );
}
