import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ItemPicture } from '@/components/library/item-picture';
import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import type { Clip, Drawing } from '@/contracts/api.gen';
import { summarizeItem } from '@/domain/library/item-summary';
import type { BlockChild, MissingReason } from '@/domain/plans/block-children';

const MISSING_ICONS: Record<MissingReason, IconName> = {
  removed: 'eye-off-outline',
  coaches_only: 'lock-closed-outline',
  not_shared: 'lock-closed-outline',
  not_loaded: 'cloud-download-outline',
};

interface BlockThumbnailProps {
  /** Undefined shows the empty slot for a drill. */
  child: BlockChild<Drawing | Clip>;
  width?: number;
}

export function BlockThumbnail({ child, width = 60 }: BlockThumbnailProps): ReactElement {
  const styles = useStyles();
  if (typeof child === 'object') {
    return (
      <View style={[styles.frame, { width }]}>
        <ItemPicture item={summarizeItem(child)} />
      </View>
    );
  }
  return (
    <View style={[styles.frame, styles.slot, child ? styles.missing : styles.empty, { width }]}>
      <Icon name={child ? MISSING_ICONS[child] : 'add'} color="textSecondary" />
      {!child && (
        <AppText variant="caption" color="textSecondary" allowFontScaling={false}>
          Drill
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: RADIUS.small },
  slot: { alignItems: 'center', justifyContent: 'center', aspectRatio: 4 / 3 },
  missing: { backgroundColor: colors.muted },
  empty: { borderColor: colors.borderStrong, borderStyle: 'dashed', borderWidth: 1 },
}));
