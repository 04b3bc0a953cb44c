import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { DrawingThumbnail } from '@/components/drawing/drawing-thumbnail';
import { AppText } from '@/components/ui/app-text';
import { Field } from '@/components/ui/field';
import { Touchable } from '@/components/ui/touchable';
import type { Formation } from '@/constants/formations';
import { RADIUS, SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { createFormationShapes, getFormations } from '@/domain/drawing/formations';
import type { SurfaceSpec } from '@/domain/drawing/surface';

interface FormationPickerProps {
  spec: SurfaceSpec;
  hint?: string;
  onPick: (formation: Formation) => void;
}

export function FormationPicker({ spec, hint, onPick }: FormationPickerProps): ReactElement {
  return (
    <Field label="Starting formation" hint={hint}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      >
        {getFormations(spec).map((formation) => (
          <Touchable
            key={formation.name}
            label={formation.name}
            onPress={() => onPick(formation)}
            style={styles.option}
          >
            <DrawingThumbnail
              drawing={spec}
              shapes={createFormationShapes(formation, spec, [])}
              style={styles.picture}
            />
            <AppText variant="smallStrong" maxFontSizeMultiplier={1.5}>
              {formation.name}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </Field>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SCREEN_GUTTER },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_GUTTER },
  option: { width: 128, gap: SPACING.xs },
  picture: { borderRadius: RADIUS.control },
});
