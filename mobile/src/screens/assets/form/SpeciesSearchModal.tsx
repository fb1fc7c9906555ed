import { createSpeciesSearch, isSpeciesName, LIMITS, type RecordedSpecies } from '@swardline/core';
import { useMemo, useRef, useState } from 'react';
import {
  FlatList,
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  View,
  type TextInput,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import { useRecords, useSpecies } from '../../../store';
import { colors, spacing } from '../../../theme';

const MAX_RESULT_COUNT = 60;

interface SearchResult {
  title: string;
  subtitle: string;
  species: RecordedSpecies;
}

/** Returns the matches for `query`, then `query` as free text unless it names the best match. */
function useSearchResults(query: string): SearchResult[] {
  const speciesList = useSpecies();
  const assets = useRecords('asset');
  const searchSpecies = useMemo(() => {
    const projectSpeciesIds = new Set(assets.map((asset) => asset.attributes.speciesRefId));
    return createSpeciesSearch(speciesList, projectSpeciesIds);
  }, [assets, speciesList]);
  const typedName = query.trim().replace(/\s+/g, ' ');
  const matches = searchSpecies(typedName).slice(0, MAX_RESULT_COUNT);
  const results = matches.map(({ id, commonName, scientificName }) => ({
    title: commonName,
    subtitle: scientificName,
    species: { speciesName: scientificName, speciesRefId: id },
  }));
  if (typedName === '' || (matches[0] && isSpeciesName(matches[0], typedName))) return results;
  return [
    ...results,
    {
      title: `Use “${typedName}”`,
      subtitle: 'Keep the name as you typed it',
      species: { speciesName: typedName, speciesRefId: null },
    },
  ];
}

interface SpeciesSearchModalProps {
  onSelect: (species: RecordedSpecies) => void;
  onClose: () => void;
}

/** Covers the form, so that the results have all the space above the keyboard. */
export function SpeciesSearchModal({ onSelect, onClose }: SpeciesSearchModalProps) {
  const insets = useSafeAreaInsets();
  const inputRef = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const results = useSearchResults(query);

  function selectFirstResult() {
    if (results[0]) onSelect(results[0].species);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Search species"
      // `autoFocus` would run before the modal's window exists.
      onShow={() => inputRef.current?.focus()}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
        <View style={styles.header}>
          <TextField
            ref={inputRef}
            label="Species name"
            placeholder="Common or botanical name"
            value={query}
            onChangeText={setQuery}
            maxLength={LIMITS.nameLength}
            autoCorrect={false}
            enterKeyHint="done"
            onSubmitEditing={selectFirstResult}
            trailing={<IconButton icon="close-outline" label="Close search" onPress={onClose} />}
          />
        </View>
        <FlatList
          data={results}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: insets.bottom }}
          keyExtractor={({ species }) => species.speciesRefId ?? ''}
          renderItem={({ item, index }) => (
            <Touchable
              onPress={() => onSelect(item.species)}
              style={[styles.result, index === 0 && styles.firstResult]}
            >
              <AppText variant="bodyStrong">{item.title}</AppText>
              <AppText variant="detail">{item.subtitle}</AppText>
            </Touchable>
          )}
          ListEmptyComponent={
            <AppText variant="detail" style={styles.hint}>
              The first letters of each word are enough, like “que agr” or “live oak”.
            </AppText>
          }
        />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.card },
  header: { padding: spacing.lg, borderBottomWidth: 2, borderBottomColor: colors.outline },
  result: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
  },
  firstResult: { backgroundColor: colors.primaryTint },
  hint: { padding: spacing.lg },
});
