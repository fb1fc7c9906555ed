import { ASSET_TYPE_INFO, ASSET_TYPES } from '@swardline/core';

export const ASSET_TYPE_OPTIONS = ASSET_TYPES.map((type) => {
  const { label, glyph } = ASSET_TYPE_INFO[type];
  return { value: type, label, icon: { glyph } };
});
