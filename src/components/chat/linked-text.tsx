import { openURL } from 'expo-linking';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { splitLinks } from '@/domain/chat/message-text';

interface LinkedTextProps extends ComponentProps<typeof AppText> {
  children: string;
}

/** Text whose web addresses open in the browser. */
export function LinkedText({ children, ...textProps }: LinkedTextProps): ReactElement {
  return (
    <AppText {...textProps}>
      {splitLinks(children).map(({ text, isLink }, index) =>
        isLink ? (
          <Text key={index} role="link" style={styles.link} onPress={() => void openURL(text)}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
