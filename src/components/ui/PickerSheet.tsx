import { looseKey } from '@racetrack/domain';
import Check from 'lucide-react-native/icons/check';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { AppText } from './AppText';
import type { Choice } from './choices';
import { Glyph } from './Glyph';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';

/** A longer list gets a search box, and only its visible rows are drawn. */
const SHORT_LIST = 12;

interface PickerSheetProps<Value extends string> {
  title: string;
  options: Choice<Value>[];
  chosen: (Value | null | undefined)[];
  onPick: (value: Value) => void;
  onClose: () => void;
  /** Several can be chosen. */
  multiple?: boolean;
  footer?: ReactNode;
}

export function PickerSheet<Value extends string>(props: PickerSheetProps<Value>) {
  const { title, options, chosen, onPick, onClose, multiple, footer } = props;
  const [search, setSearch] = useState('');
  const keys = useMemo(
    () => options.map(({ label, detail }) => looseKey(`${label}|${detail ?? ''}`)),
    [options],
  );
  const wanted = looseKey(search);
  const matches = wanted ? options.filter((_, index) => keys[index]?.includes(wanted)) : options;
  const isLong = options.length > SHORT_LIST;

  const row = ({ value, label, detail, mark }: Choice<Value>) => (
    <Tappable
      key={value}
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={chosen.includes(value)}
      onPress={() => onPick(value)}
      className={`min-h-control flex-row items-center gap-3 rounded-field px-3 py-2 ${chosen.includes(value) ? 'bg-linkTint' : 'bg-surface'}`}
    >
      {mark}
      <View className="flex-1">
        <AppText>{label}</AppText>
        {detail ? (
          <AppText variant="caption" tone="soft">
            {detail}
          </AppText>
        ) : null}
      </View>
      {chosen.includes(value) && <Glyph icon={Check} tone="link" />}
    </Tappable>
  );
  const nothing = (
    <AppText tone="soft" className="py-6 text-center">
      {search ? 'Nothing matches. Try fewer letters.' : 'There is nothing to choose from yet.'}
    </AppText>
  );

  return (
    <Sheet title={title} onClose={onClose} footer={footer} fill={isLong}>
      {isLong ? (
        <>
          <SearchBox label="Search" value={search} onChange={setSearch} />
          <FlatList
            data={matches}
            extraData={chosen}
            keyExtractor={({ value }) => value}
            renderItem={({ item }) => row(item)}
            ListEmptyComponent={nothing}
            initialNumToRender={16}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
          />
        </>
      ) : (
        <View>{options.length > 0 ? options.map(row) : nothing}</View>
      )}
    </Sheet>
  );
}
