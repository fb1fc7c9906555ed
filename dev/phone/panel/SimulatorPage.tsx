import { AppText } from '@swardline/mobile/src/components/AppText';
import { BrandMark } from '@swardline/mobile/src/components/BrandMark';
import { Button } from '@swardline/mobile/src/components/Button';
import { UiProvider } from '@swardline/mobile/src/components/UiProvider';
import { colors, shadows, spacing, tones } from '@swardline/mobile/src/theme';
import { useState, type CSSProperties, type SyntheticEvent } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DEFAULT_SIMULATOR_STATE } from '../simulator/state';
import { CompassCard } from './CompassCard';
import { FaultsCard } from './FaultsCard';
import { PermissionsCard } from './PermissionsCard';
import { PositionCard } from './PositionCard';
import type { SimulatorCardProps } from './SimulatorCardProps';
import { WalkCard } from './WalkCard';

const IFRAME_STYLE: CSSProperties = { flex: 1, border: 0, background: colors.page };

export function SimulatorPage() {
  const [cardProps, setCardProps] = useState<SimulatorCardProps | null>(null);

  function connectSimulator(event: SyntheticEvent<HTMLIFrameElement>) {
    const simulator = event.currentTarget.contentWindow?.simulator;
    if (!simulator) return;
    const readState = () => setCardProps({ simulator, state: simulator.getState() });
    simulator.subscribe(readState);
    readState();
  }

  return (
    <UiProvider>
      <View role="main" style={styles.page}>
        <View style={styles.phone}>
          <iframe
            title="Swardline phone app"
            src="?frame"
            onLoad={connectSimulator}
            style={IFRAME_STYLE}
          />
          {cardProps?.state.isForeground === false && (
            <View style={styles.screenOff}>
              <AppText color={colors.onPrimary}>Screen off</AppText>
            </View>
          )}
        </View>
        <ScrollView contentContainerStyle={styles.panel}>
          <View style={styles.header}>
            <BrandMark size={48} />
            <View style={styles.title}>
              <AppText role="heading" variant="heading">
                Phone simulator
              </AppText>
              <AppText variant="detail">The real app and server, on simulated hardware</AppText>
            </View>
            <Button
              variant="text"
              label="Reset"
              onPress={() => cardProps?.simulator.setState(DEFAULT_SIMULATOR_STATE)}
            />
            <Button variant="secondary" label="Restart app" onPress={() => location.reload()} />
          </View>
          {cardProps && (
            <View style={styles.columns}>
              <View style={styles.column}>
                <PositionCard {...cardProps} />
                <WalkCard {...cardProps} />
                <CompassCard {...cardProps} />
              </View>
              <View style={styles.column}>
                <FaultsCard {...cardProps} />
                <PermissionsCard {...cardProps} />
              </View>
            </View>
          )}
        </ScrollView>
      </View>
    </UiProvider>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', backgroundColor: tones.neutral.background },
  phone: {
    width: 410,
    maxHeight: 864,
    margin: spacing.xl,
    marginRight: 0,
    borderWidth: 10,
    borderRadius: 32,
    borderColor: colors.viewerBackground,
    backgroundColor: colors.viewerBackground,
    overflow: 'hidden',
    ...shadows.floating,
  },
  screenOff: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.viewerBackground,
  },
  panel: { maxWidth: 1040, padding: spacing.xl, gap: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  column: { flexGrow: 1, flexBasis: 340, gap: spacing.lg },
});
