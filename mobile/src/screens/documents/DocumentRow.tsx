import {
  formatDate,
  formatFileSize,
  getDocumentTypeLabel,
  type ProjectDocument,
} from '@swardline/core';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { StatusPill } from '../../components/StatusPill';
import { useDocumentFile } from '../../store';
import { colors, spacing } from '../../theme';

function DownloadPill({
  isCached,
  downloadFraction,
}: {
  isCached: boolean;
  downloadFraction: number | null;
}) {
  if (downloadFraction !== null) {
    return (
      <StatusPill
        tone="info"
        icon="cloud-download-outline"
        label={`Downloading ${Math.round(downloadFraction * 100)}%`}
      />
    );
  }
  if (isCached)
    return <StatusPill tone="success" icon="checkmark-circle-outline" label="Opens offline" />;
  return <StatusPill tone="neutral" icon="cloud-download-outline" label="Tap to download" />;
}

export function DocumentRow({ document }: { document: ProjectDocument }) {
  const { isCached, downloadFraction, errorMessage, openDocument } = useDocumentFile(document);
  return (
    <View style={styles.row}>
      <ListCard
        icon={document.mimeType.startsWith('image/') ? 'image-outline' : 'document-text-outline'}
        iconColor={colors.secondary}
        title={document.title}
        lines={[
          `${getDocumentTypeLabel(document)} · ${formatFileSize(document.sizeBytes)}`,
          `Added ${formatDate(new Date(document.uploadedAt))}`,
        ]}
        pills={<DownloadPill isCached={isCached} downloadFraction={downloadFraction} />}
        onPress={openDocument}
      />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
});
