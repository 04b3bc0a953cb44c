import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export async function captureImage(view: View): Promise<string> {
  const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
  // Android returns a URI, iOS with a bare path.
  return location.startsWith('/') ? `file://${location}` : location;
}
