import { getRecentSpecies, type RecordedSpecies } from '@swardline/core';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { useFontScale } from '../../../components/fontScale';
import { IconButton } from '../../../components/IconButton';
import { useRecords } from '../../../store';
import { spacing } from '../../../theme';
import { useCommonNames } from '../useCommonNames';
import { SpeciesSearchModal } from './SpeciesSearchModal';
import type { AssetForm } from './useAssetForm';

const CHIP_WIDTH_DP = 124;
/** Leaves the start of a second chip in view at 360 dp, which shows that the row scrolls. */
const MAX_CHIP_WIDTH_DP = 200;
const NO_SPECIES: RecordedSpecies = { speciesName: '', speciesRefId: null };

function moveToFront(options: RecordedSpecies[], species: RecordedSpecies): RecordedSpecies[] {
  if (species.speciesName === '') return options;
  return [species, ...options.filter((option) => option.speciesName !== species.speciesName)];
}

interface SpeciesFieldProps {
  form: AssetForm;
  onRecentSelected: () => void;
}

/** The project's recent species as one-tap chips, beside a search of the whole list. */
export function SpeciesField({ form, onRecentSelected }: SpeciesFieldProps) {
  const { control } = form;
  const assets = useRecords('asset');
  const chipWidth = Math.min(CHIP_WIDTH_DP * useFontScale(), MAX_CHIP_WIDTH_DP);
  const commonNames = useCommonNames();
  const { field, fieldState } = useController({ control, name: 'attributes.speciesName' });
  const speciesRefId = useWatch({ control, name: 'attributes.speciesRefId' });
  const [isSearching, setIsSearching] = useState(false);
  // In state, so that neither a selection nor a sync moves a chip under the thumb.
  const [options, setOptions] = useState(() =>
    moveToFront(getRecentSpecies(assets), { speciesName: field.value, speciesRefId }),
  );

  function setSpecies(species: RecordedSpecies) {
    form.setValue('attributes.speciesRefId', species.speciesRefId ?? '');
    field.onChange(species.speciesName);
  }

  function toggleOption(species: RecordedSpecies) {
    if (species.speciesName === field.value) return setSpecies(NO_SPECIES);
    setSpecies(species);
    onRecentSelected();
  }

  function selectSearchResult(species: RecordedSpecies) {
    setIsSearching(false);
    setOptions(moveToFront(options, species));
    setSpecies(species);
  }

  const searchButtonProps = {
    icon: 'search-outline',
    label: 'Search species',
    onPress: () => setIsSearching(true),
  } as const;
  return (
    <Field label="Species" error={fieldState.error?.message}>
      {options.length === 0 ? (
        <Button variant="secondary" {...searchButtonProps} />
      ) : (
        <View style={styles.row}>
          <IconButton variant="tinted" {...searchButtonProps} />
          <View role="radiogroup" aria-label="Recent species" style={styles.chips}>
            {/* The key resets the scroll offset when a search result becomes the first chip. */}
            <ChipRow key={options[0]?.speciesName}>
              {options.map((species) => (
                <Chip
                  key={species.speciesName}
                  role="radio"
                  label={commonNames.get(species.speciesRefId) ?? species.speciesName}
                  isSelected={species.speciesName === field.value}
                  onPress={() => toggleOption(species)}
                  style={[styles.chip, { maxWidth: chipWidth }]}
                />
              ))}
            </ChipRow>
          </View>
        </View>
      )}
      {isSearching && (
        <SpeciesSearchModal onSelect={selectSearchResult} onClose={() => setIsSearching(false)} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  chips: { flex: 1 },
  chip: { paddingHorizontal: spacing.sm },
});
