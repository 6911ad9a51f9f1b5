import { groupDigits } from '@racetrack/domain';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { AppButton, ListRow } from '@/components/ui';
import type { PickedFile } from '@/services/device/pick-file';
import { dotted } from '@/utils/format';

interface FileRowProps {
  file: PickedFile;
  sheet?: string | null;
  disabled: boolean;
  onChange: () => unknown;
}

export function FileRow({ file, sheet, disabled, onChange }: FileRowProps) {
  return (
    <ListRow
      icon={FileSpreadsheet}
      title={file.name}
      subtitle={dotted(`${groupDigits(Math.ceil(file.bytes.length / 1024))} KB`, sheet && `sheet “${sheet}”`)}
      right={
        <AppButton
          kind="text"
          label="Change"
          spokenLabel="Change file"
          disabled={disabled}
          onPress={onChange}
        />
      }
    />
  );
}
