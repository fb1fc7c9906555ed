import { CONDITION, RISK, type AssetFilter } from '@swardline/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { SearchBox } from '../../../components/SearchBox';
import { spacing } from '../../../theme';
import { ASSET_TYPE_OPTIONS } from '../assetTypeOptions';
import { ChoiceDialog, type ChoiceDialogProps } from '../ChoiceDialog';

function FilterChip<Value>({
  options,
  ...dialogProps
}: Omit<ChoiceDialogProps<Value | null>, 'onClose'>) {
  const [isOpen, setIsOpen] = useState(false);
  const { title, value } = dialogProps;
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        icon="chevron-down-outline"
        label={selectedOption ? `${title}: ${selectedOption.label}` : title}
        isSelected={selectedOption !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceDialog
          {...dialogProps}
          options={[{ value: null, label: 'Any' }, ...options]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface AssetFiltersProps {
  filter: AssetFilter;
  onChange: (filter: AssetFilter) => void;
}

export function AssetFilters({ filter, onChange }: AssetFiltersProps) {
  return (
    <View style={styles.filters}>
      <SearchBox
        label="Search by label or species"
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <View style={styles.chips}>
        <FilterChip
          title="Type"
          options={ASSET_TYPE_OPTIONS}
          value={filter.type ?? null}
          onChange={(type) => onChange({ ...filter, type })}
        />
        <FilterChip
          title={CONDITION.label}
          options={CONDITION.options}
          value={filter.condition ?? null}
          onChange={(condition) => onChange({ ...filter, condition })}
        />
        <FilterChip
          title={RISK.label}
          options={RISK.options}
          value={filter.risk ?? null}
          onChange={(risk) => onChange({ ...filter, risk })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
