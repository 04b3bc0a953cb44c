import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { RemoveDownloadSheet } from '@/components/playlists/remove-download-sheet';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { useShowToast } from '@/context/toast-context';
import type { Playlist } from '@/contracts/api.gen';
import { formatCount } from '@/domain/format-count';
import {
  estimateDownloadBytes,
  getClipKeys,
  getStoredBytes,
  listMissingClips,
} from '@/domain/playlists/download-files';
import { formatBytes } from '@/domain/video/format-media';
import { useIsOnline } from '@/hooks/use-is-online';
import { useShowError } from '@/hooks/use-show-error';

/** Starts, stops, updates and removes the download of a playlist. */
export function DownloadRow({ playlist }: { playlist: Playlist }): ReactElement {
  const { mediaSources, playlistDownloads, uploads } = useServices();
  const showToast = useShowToast();
  const showError = useShowError();
  const isOnline = useIsOnline();
  const [isRemoving, setIsRemoving] = useState(false);
  const [isConfirmingMobileData, setIsConfirmingMobileData] = useState(false);
  const { id, title, clips } = playlist;
  const files = useStore(mediaSources.downloads);
  const record = useStore(playlistDownloads.records, (records) => records[id]);
  const progress = useStore(playlistDownloads.progress, (progressById) => progressById[id]);
  const keys = clips.flatMap(getClipKeys);
  const missingClips = listMissingClips(clips, files);
  const missingSize = formatBytes(estimateDownloadBytes(missingClips));
  const storedBytes = getStoredBytes(record?.keys ?? [], files);
  const preparingCount = clips.filter(({ videoStatus }) => videoStatus === 'processing').length;
  const removeButton = (
    <IconButton
      icon="trash-outline"
      label="Remove download"
      variant="plain"
      onPress={() => setIsRemoving(true)}
    />
  );

  function startDownload(): void {
    setIsConfirmingMobileData(false);
    playlistDownloads
      .downloadPlaylist(playlist)
      .then((isComplete) => isComplete && showToast(`Downloaded “${title}”`), showError);
  }

  function requestDownload(): void {
    const usesMobileData = uploads.connection.getState().isCellular && missingClips.length > 0;
    if (usesMobileData) setIsConfirmingMobileData(true);
    else startDownload();
  }

  function renderRow(): ReactElement {
    if (progress !== undefined) {
      return (
        <ListRow
          icon="download-outline"
          title={`Downloading ${Math.floor(progress * 100)}%`}
          subtitle="Keep Drillside open"
          trailing={
            <IconButton
              icon="stop"
              label="Stop download"
              onPress={() => playlistDownloads.stopDownload(id)}
            />
          }
        >
          <ProgressBar label="Download" progress={progress} color="info" />
        </ListRow>
      );
    }
    if (storedBytes === 0) {
      const sizeLabel =
        missingClips.length > 0 ? `About ${missingSize} · Watch it offline` : 'Takes no more space';
      const disabledReason =
        keys.length === 0 ? 'No clip is ready yet' : !isOnline && 'Needs a connection';
      return (
        <ListRow
          icon="download-outline"
          title="Download"
          subtitle={disabledReason || sizeLabel}
          isDisabled={Boolean(disabledReason)}
          trailing={null}
          onPress={requestDownload}
        />
      );
    }
    if (keys.every((key) => files[key] && record?.keys.includes(key))) {
      const note =
        preparingCount > 0
          ? `${formatCount(preparingCount, 'clip')} not ready yet`
          : 'Plays offline';
      return (
        <ListRow
          leading={<IconTile icon="cloud-done-outline" tone="success" />}
          title="Downloaded"
          subtitle={`${formatBytes(storedBytes)} · ${note}`}
          trailing={removeButton}
        />
      );
    }
    return (
      <View style={styles.partial}>
        <View style={styles.update}>
          <ListRow
            icon="download-outline"
            title="Update download"
            subtitle={
              missingClips.length > 0
                ? `${formatCount(missingClips.length, 'clip')} missing · About ${missingSize}`
                : 'The playlist has changed'
            }
            isDisabled={!isOnline}
            trailing={null}
            onPress={requestDownload}
          />
        </View>
        {removeButton}
      </View>
    );
  }

  return (
    <>
      {renderRow()}
      <ConfirmSheet
        isOpen={isConfirmingMobileData}
        onClose={() => setIsConfirmingMobileData(false)}
        title="Download over mobile data?"
        message={`This uses about ${missingSize} of your data plan.`}
        confirmLabel="Use mobile data"
        isDestructive={false}
        onConfirm={startDownload}
      />
      <RemoveDownloadSheet
        playlist={playlist}
        isOpen={isRemoving}
        onClose={() => setIsRemoving(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  partial: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.lg },
  update: { flex: 1 },
});
