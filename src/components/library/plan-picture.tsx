import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DrawingThumbnail } from '@/components/drawing/drawing-thumbnail';
import { SurfaceArt } from '@/components/drawing/surface-art';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/context/theme-context';
import type { DrawingSummary, PlanSummary } from '@/contracts/api.gen';

/** The share of the picture's height that its drills take. The timeline takes the rest. */
const DRILL_AREA_RATIO = 0.88;
const LEAD_WIDTH_RATIO = 0.62;

interface PlanPictureProps {
  plan: PlanSummary;
  aspectRatio: number;
}

/** A mosaic of the plan's first drills above a timeline of its blocks. */
export function PlanPicture({ plan, aspectRatio }: PlanPictureProps): ReactElement {
  const styles = useStyles();
  const accent = useTheme().sportAccents[plan.sport];
  const [firstDrawing, ...otherDrawings] = plan.drawings.slice(0, 3);
  const areaAspectRatio = aspectRatio / DRILL_AREA_RATIO;
  const leadWidthRatio = otherDrawings.length > 0 ? LEAD_WIDTH_RATIO : 1;

  return (
    <View style={[styles.picture, { backgroundColor: accent.tint }]}>
      <View style={[styles.drills, { aspectRatio: areaAspectRatio }]}>
        <View style={{ flex: leadWidthRatio }}>
          {firstDrawing ? (
            <Tile drawing={firstDrawing} aspectRatio={areaAspectRatio * leadWidthRatio} />
          ) : (
            <SurfaceArt sport={plan.sport} />
          )}
        </View>
        {otherDrawings.length > 0 && (
          <View style={[styles.column, { flex: 1 - leadWidthRatio }]}>
            {otherDrawings.map((drawing) => (
              <Tile
                key={drawing.id}
                drawing={drawing}
                aspectRatio={areaAspectRatio * (1 - leadWidthRatio) * otherDrawings.length}
              />
            ))}
          </View>
        )}
      </View>
      <View style={styles.timeline}>
        {plan.blockMinutes.map((minutes, index) => (
          <View
            key={index}
            style={[styles.block, { flex: minutes, backgroundColor: accent.color }]}
          />
        ))}
      </View>
    </View>
  );
}

function Tile({
  drawing,
  aspectRatio,
}: {
  drawing: DrawingSummary;
  aspectRatio: number;
}): ReactElement {
  return (
    <DrawingThumbnail
      drawing={drawing}
      shapes={drawing.firstFrame.shapes}
      aspectRatio={aspectRatio}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picture: { flex: 1 },
  drills: { flexDirection: 'row', gap: 2, overflow: 'hidden', backgroundColor: colors.card },
  column: { gap: 2 },
  timeline: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.sm,
  },
  block: { height: '36%', borderRadius: RADIUS.pill },
}));
