import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import type { PolicyId } from '@/contracts/api.gen';

interface PolicyLinksProps {
  onOpenPolicy: (policyId: PolicyId) => void;
  onOpenSupport: () => void;
}

/** The policy and support links under the sign-in form. */
export function PolicyLinks({ onOpenPolicy, onOpenSupport }: PolicyLinksProps): ReactElement {
  const links = [
    { label: 'Community rules', onPress: () => onOpenPolicy('community-rules') },
    { label: 'Your data', onPress: () => onOpenPolicy('privacy') },
    { label: 'Support', onPress: onOpenSupport },
  ];
  return (
    <View style={styles.links}>
      {links.map((link) => (
        <Touchable key={link.label} {...link} role="link" style={styles.link}>
          <AppText variant="small" color="textSecondary" style={styles.label}>
            {link.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { justifyContent: 'center', minHeight: MIN_TOUCH_TARGET, paddingHorizontal: SPACING.sm },
  label: { textDecorationLine: 'underline' },
});
