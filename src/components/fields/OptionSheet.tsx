import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { getSearchKey } from '../../core/text';
import { joinLabels } from '../joinLabels';
import type { Option, OptionValue } from '../option';
import { BottomSheet } from '../overlays/BottomSheet';
import { MAX_SHORT_LIST_LENGTH } from '../overlays/ListSheet';
import { SearchSheet } from '../overlays/SearchSheet';
import { OptionRow } from './OptionRow';

export interface SelectOption<Value extends OptionValue> extends Option<Value> {
  caption?: string;
  dotColor?: string;
}

interface OptionSheetProps<Value extends OptionValue> {
  title: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A long list is virtualised and gets a search field. */
export function OptionSheet<Value extends OptionValue>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  function findOptions(query: string): SelectOption<Value>[] {
    const searchKey = getSearchKey(query);
    return options.filter(({ label, caption }) =>
      getSearchKey(joinLabels([label, caption], ' ')).includes(searchKey),
    );
  }

  function selectOption(option: SelectOption<Value>): void {
    onClose();
    onChange(option.value);
  }

  function renderOption(option: SelectOption<Value>): ReactElement {
    return (
      <OptionRow
        {...option}
        isSelected={option.value === value}
        onPress={() => selectOption(option)}
      />
    );
  }

  if (options.length <= MAX_SHORT_LIST_LENGTH) {
    return (
      <BottomSheet title={title} onClose={onClose}>
        <View style={styles.shortList}>
          {options.map((option) => (
            <View key={JSON.stringify(option.value)}>{renderOption(option)}</View>
          ))}
        </View>
      </BottomSheet>
    );
  }

  return (
    <SearchSheet
      title={title}
      searchLabel="Search"
      noMatchesMessage="Check the spelling or try fewer letters."
      findItems={findOptions}
      getItemKey={(option) => JSON.stringify(option.value)}
      renderItem={renderOption}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  shortList: { marginHorizontal: -SPACING.xl },
});
