import { useNavigation } from '@react-navigation/native';
import {
  ASSET_TYPE_INFO,
  assetTypeColors,
  formatRelativePosition,
  getAssetName,
  getAssetSummary,
  type Asset,
  type LatLng,
} from '@swardline/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Touchable } from '../../../components/Touchable';
import { useSettings } from '../../../store';
import { colors, spacing } from '../../../theme';
import { RatingPills } from '../RatingPills';
import { useShowOnMap } from '../useShowOnMap';

interface AssetRowProps {
  asset: Asset;
  commonName: string | undefined;
  userPosition: LatLng | null;
}

/** Has two targets: the asset's detail, and its distance, which shows it on the map. */
export const AssetRow = memo(function AssetRow({ asset, commonName, userPosition }: AssetRowProps) {
  const navigation = useNavigation();
  const showOnMap = useShowOnMap();
  const { unitSystem } = useSettings();
  const name = getAssetName(asset);
  const positionText = userPosition
    ? formatRelativePosition(userPosition, asset, unitSystem)
    : 'Map';

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() =>
          navigation.navigate('AssetDetail', { projectId: asset.projectId, assetId: asset.id })
        }
        style={styles.identity}
      >
        <IconTile
          icon={{ glyph: ASSET_TYPE_INFO[asset.type].glyph }}
          color={assetTypeColors[asset.type]}
          size={44}
        />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="detail" numberOfLines={2}>
            {commonName ?? getAssetSummary(asset)}
          </AppText>
          <View style={styles.pills}>
            <RatingPills attributes={asset.attributes} />
          </View>
        </View>
      </Touchable>
      <Touchable
        aria-label={`${positionText}, show ${name} on map`}
        onPress={() => showOnMap(asset)}
        style={styles.mapButton}
      >
        <Icon name="map-outline" color={colors.primaryDark} />
        <AppText variant="caption" color={colors.primaryDark} isCentered isNumeric>
          {positionText}
        </AppText>
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  mapButton: {
    width: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.outline,
  },
});
