import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export async function captureImage(view: View): Promise<string> {
  const location = await captureRef(view, {
    format: 'png',
    result: 'tmpfile',
    // The default method on iOS returns a blank image for a large view, and reports success.
    useRenderInContext: true,
  });
  // Android returns a URI; iOS returns a path.
  return location.startsWith('/') ? `file://${location}` : location;
}
