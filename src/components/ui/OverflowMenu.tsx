import type { LucideIcon } from 'lucide-react-native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { View } from 'react-native';
import { useTask } from '@/hooks/use-task';
import { GlyphButton } from './GlyphButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { DISMISSAL_MS } from './use-turn-to-present';

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  onPress: () => unknown;
  danger?: boolean;
}

interface OverflowMenuProps {
  /** The heading of the open menu. */
  title: string;
  /** What a screen reader calls the button. */
  label?: string;
  /** `false` stands for an item that this user does not get. With none left, no button shows. */
  items: (MenuItem | false)[];
}

export function OverflowMenu({ title, label = 'More', items }: OverflowMenuProps) {
  const [open, setOpen] = useState(false);
  const choose = useTask((item: MenuItem) => item.onPress());
  const offered = items.filter((item) => item !== false);
  if (offered.length === 0) return null;
  return (
    <>
      <GlyphButton icon={EllipsisVertical} label={label} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <View>
            {offered.map((item) => (
              <ListRow
                key={item.label}
                kind="plain"
                title={item.label}
                icon={item.icon}
                danger={item.danger}
                right={null}
                onPress={() => {
                  setOpen(false);
                  // An item may open one of the system's sheets, which does not wait its turn.
                  setTimeout(() => choose.run(item), DISMISSAL_MS);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
