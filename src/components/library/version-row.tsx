import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemPicture, PICTURE_ASPECT_RATIO } from '@/components/library/item-picture';
import { ListRow } from '@/components/ui/list-row';
import { Skeleton } from '@/components/ui/skeleton';
import { RADIUS } from '@/constants/theme';
import type { Item, Revision } from '@/contracts/api.gen';
import { describeItem, formatEditTime } from '@/domain/library/item-labels';
import { summarizeItem } from '@/domain/library/item-summary';
import { useRevisionItem } from '@/hooks/library/use-item-history';

const PICTURE_WIDTH = 72;

interface VersionRowProps {
  title: string;
  /** Undefined while it loads. */
  version: Item | undefined;
  details: string;
  onPress?: () => void;
}

/** One version of an item, with its picture. */
export function VersionRow({ title, version, details, onPress }: VersionRowProps): ReactElement {
  const summary = version && summarizeItem(version);
  return (
    <ListRow
      title={title}
      subtitle={summary ? `${details}\n${describeItem(summary)}` : details}
      leading={
        <View style={styles.picture}>
          {summary ? (
            <ItemPicture item={summary} />
          ) : (
            <Skeleton height={PICTURE_WIDTH / PICTURE_ASPECT_RATIO} />
          )}
        </View>
      }
      onPress={onPress}
    />
  );
}

interface RevisionRowProps {
  item: Item;
  revision: Revision;
  onPress: () => void;
}

export function RevisionRow({ item, revision, onPress }: RevisionRowProps): ReactElement {
  const { data: version } = useRevisionItem(item, revision);
  const editorName = revision.editorName ?? 'Deleted user';
  return (
    <VersionRow
      title={formatEditTime(revision.editedAt)}
      version={version}
      details={revision.title === item.title ? editorName : `${revision.title} · ${editorName}`}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  picture: { width: PICTURE_WIDTH, overflow: 'hidden', borderRadius: RADIUS.small },
});
