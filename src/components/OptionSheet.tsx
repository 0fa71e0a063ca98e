import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonText } from '../constants/text/common';
import { colors, radii, sizes, space } from '../constants/theme';
import { AppText } from './AppText';
import { ListRow } from './ListRow';
import { SearchPill } from './SearchPill';
import { Sheet } from './Sheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: LucideIcon;
}

interface OptionListProps<Value> {
  title: string;
  options: readonly SheetOption<Value>[];
  /** The current choice, or null. Leave it out for a menu of actions. */
  value?: Value | null;
  onSelect: (value: Value) => void;
  searchable?: boolean;
}

export interface OptionSheetProps<Value> extends OptionListProps<Value> {
  visible: boolean;
  onClose: () => void;
}

export function OptionSheet<Value>({
  visible,
  onClose,
  onSelect,
  ...list
}: OptionSheetProps<Value>) {
  const handleSelect = (value: Value) => {
    onClose();
    onSelect(value);
  };
  return (
    <Sheet
      visible={visible}
      title={list.title}
      tall={list.searchable}
      onClose={onClose}
    >
      <OptionList {...list} onSelect={handleSelect} />
    </Sheet>
  );
}

function OptionList<Value>({
  title,
  options,
  value,
  onSelect,
  searchable,
}: OptionListProps<Value>) {
  const [search, setSearch] = useState('');
  const wanted = search.trim().toLowerCase();
  const shown = options.filter(({ label }) =>
    label.toLowerCase().includes(wanted),
  );
  const isMenu = value === undefined;
  return (
    <>
      {searchable && (
        <SearchPill
          label={commonText.search}
          value={search}
          onChangeText={setSearch}
        />
      )}
      {shown.length === 0 && (
        <AppText color="textSecondary">{commonText.noMatches}</AppText>
      )}
      <View
        role={isMenu ? 'group' : 'radiogroup'}
        aria-label={title}
        style={styles.list}
      >
        {shown.map((option, index) => {
          const chosen = !isMenu && option.value === value;
          return (
            <ListRow
              key={index}
              role={isMenu ? 'button' : 'radio'}
              aria-checked={isMenu ? undefined : chosen}
              icon={option.icon}
              tone={chosen ? 'accent' : 'neutral'}
              title={option.label}
              detail={option.detail}
              trailing={
                chosen && <Check size={sizes.icon} color={colors.accent} />
              }
              onPress={() => onSelect(option.value)}
              style={[styles.option, chosen && styles.chosen]}
            />
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -space.row },
  option: {
    paddingHorizontal: space.row,
    paddingVertical: space.sm,
    borderRadius: radii.input,
  },
  chosen: { backgroundColor: colors.raised },
});
