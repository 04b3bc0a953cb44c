import type { ReactElement } from 'react';

import { ItemThumbnail } from '@/components/library/item-picture';
import { ListRow } from '@/components/ui/list-row';
import type { Item, Revision } from '@/contracts/api.gen';
import { describeItem, formatEditTime } from '@/domain/library/item-labels';
import { summarizeItem } from '@/domain/library/item-summary';
import { useRevisionItem } from '@/hooks/library/use-item-history';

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
      leading={<ItemThumbnail item={summary} />}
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
      details={revision.title === item.title ? editorName : `${editorName}\n“${revision.title}”`}
      onPress={onPress}
    />
  );
}
