import { LIMITS } from '@swardline/core';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, spacing } from '../theme';
import { inputStyles } from './Field';
import { MAX_FONT_SCALES } from './fontScale';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchBoxProps {
  /** The placeholder and the screen-reader label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox({ label, value, onChangeText }: SearchBoxProps) {
  return (
    <View style={[inputStyles.box, styles.box]}>
      <Icon name="search-outline" size={20} color={colors.textMuted} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.placeholder}
        value={value}
        onChangeText={onChangeText}
        maxLength={LIMITS.nameLength}
        maxFontSizeMultiplier={MAX_FONT_SCALES.content}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={inputStyles.text}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle-outline"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: spacing.md },
});
