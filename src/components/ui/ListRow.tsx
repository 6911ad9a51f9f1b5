import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Tappable } from './Tappable';

const KINDS = {
  card: 'rounded-card border border-line bg-card px-4 py-3',
  inset: 'rounded-field bg-raised px-3 py-2',
  plain: 'min-h-control rounded-field py-2',
};

export type RowKind = keyof typeof KINDS;

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  left?: ReactNode;
  /** A chevron, unless given, on a row that can be tapped. */
  right?: ReactNode;
  /** A pill on the title's line, in place of the chevron. The lines below keep the full width. */
  badge?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  /** `card` stands on the page, `inset` inside a panel, `plain` in a menu. */
  kind?: RowKind;
  danger?: boolean;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, left, right, badge, children, onPress, kind = 'card', danger } = props;
  const className = `flex-row items-center gap-3 ${KINDS[kind]}`;
  const content = (
    <>
      {icon ? <Glyph icon={icon} tone={danger ? 'failed' : 'soft'} /> : left}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <AppText
            variant={kind === 'card' ? 'strong' : 'body'}
            tone={danger ? 'failed' : 'ink'}
            numberOfLines={2}
            className="flex-1"
          >
            {title}
          </AppText>
          {badge}
        </View>
        {subtitle ? (
          <AppText variant="caption" tone="soft" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {right === undefined && onPress && !badge ? (
        <Glyph icon={ChevronRight} tone="muted" size={20} />
      ) : (
        right
      )}
    </>
  );
  if (!onPress) return <View className={className}>{content}</View>;
  return (
    <Tappable onPress={onPress} className={className}>
      {content}
    </Tappable>
  );
}
