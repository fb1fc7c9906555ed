import {
  ASSET_TYPE_INFO,
  assetTypeColors,
  isDuplicateLabel,
  type AssetType,
} from '@swardline/core';
import { useDeferredValue, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Field, inputStyles } from '../../../components/Field';
import { useFontScale } from '../../../components/fontScale';
import { FormTextField } from '../../../components/FormTextField';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Touchable } from '../../../components/Touchable';
import { useRecords } from '../../../store';
import { colors, iconSizes, MIN_TOUCH_TARGET, spacing } from '../../../theme';
import { ASSET_TYPE_OPTIONS } from '../assetTypeOptions';
import { ChoiceDialog } from '../ChoiceDialog';
import type { AssetForm } from './useAssetForm';
import { useNewAssetDefaults } from './useNewAssetDefaults';

const MIN_COLUMN_WIDTH = 130;

/** The asset's type and label, on one row. */
export function IdentityFields({ form, assetId }: { form: AssetForm; assetId: string }) {
  const assets = useRecords('asset');
  const { suggestLabel } = useNewAssetDefaults();
  const fontScale = useFontScale();
  const [isChoosingType, setIsChoosingType] = useState(false);
  const [type, label] = useWatch({ control: form.control, name: ['type', 'label'] });
  const deferredLabel = useDeferredValue(label, '');
  const isDuplicate = useMemo(
    () => isDuplicateLabel(assets, deferredLabel, assetId),
    [assetId, assets, deferredLabel],
  );

  function changeType(nextType: AssetType) {
    const isLabelSuggested = label === suggestLabel(type);
    if (isLabelSuggested) form.setValue('label', suggestLabel(nextType), { shouldDirty: true });
    form.setValue('type', nextType, { shouldDirty: true });
  }

  const typeInfo = ASSET_TYPE_INFO[type];
  const columnStyle = { flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH * fontScale };
  return (
    <>
      <View style={styles.row}>
        <View style={columnStyle}>
          <Field label="Type">
            <Touchable
              aria-label={`Type: ${typeInfo.label}`}
              onPress={() => setIsChoosingType(true)}
              style={inputStyles.box}
            >
              <View style={styles.typeContent}>
                <Icon name={{ glyph: typeInfo.glyph }} color={assetTypeColors[type]} />
                <AppText style={styles.typeName}>{typeInfo.label}</AppText>
                <Icon
                  name="chevron-down-outline"
                  size={iconSizes.inline}
                  color={colors.textMuted}
                />
              </View>
            </Touchable>
          </Field>
        </View>
        <View style={columnStyle}>
          <FormTextField
            control={form.control}
            name="label"
            label="Label"
            autoCorrect={false}
            enterKeyHint="done"
          />
        </View>
      </View>
      {isDuplicate && <Notice tone="warning" message="Another asset already has this label." />}
      {isChoosingType && (
        <ChoiceDialog
          title="Asset type"
          options={ASSET_TYPE_OPTIONS}
          value={type}
          onChange={changeType}
          onClose={() => setIsChoosingType(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  typeContent: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.sm,
  },
  typeName: { flex: 1 },
});
