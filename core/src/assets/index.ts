export * from './assetDistance';
export * from './assetFormSchema';
export {
  assetFormValuesSchema,
  createAssetFormValues,
  getScalarAttributes,
  type AssetFields,
  type AssetFormValues,
  type ScalarAttribute,
} from './assetFormValues';
export * from './assetLabels';
export * from './assetSearch';
export {
  convertStemText,
  describeDerivedDiameter,
  describeImplausibleSizes,
  TRUNK_MEASURE_OPTIONS,
} from './assetSizes';
export * from './formatAsset';
export * from './mergeAssetEdit';
export * from './recentSpecies';
